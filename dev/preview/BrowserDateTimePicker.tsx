import {type ReactElement, useState} from 'react';
import {Modal, View} from 'react-native';
import {AppText} from '../../src/components/AppText';
import {Button} from '../../src/components/Button';
import {ButtonRow} from '../../src/components/ButtonRow';
import type {DateTimePickerProps} from '../../src/models/picker';
import {useTheme} from '../../src/theme/useTheme';
import {ModalBackdrop} from '../ModalBackdrop';

function PickerDialog(props: DateTimePickerProps): ReactElement {
  const {mode, label, minimum, maximum, isDark, onConfirm, onCancel} = props;
  const {colors} = useTheme();
  const [value, setValue] = useState(props.value);
  const isInRange = value !== '' && value >= (minimum ?? value) && value <= (maximum ?? value);

  return (
    <Modal transparent aria-label={label} onRequestClose={onCancel}>
      <ModalBackdrop>
        <View className="m-auto w-72 gap-4 rounded-3xl bg-sheet p-5">
          <AppText variant="heading">{label}</AppText>
          <input
            type={mode}
            aria-label={`Pick ${label}`}
            value={value}
            min={minimum}
            max={maximum}
            onChange={event => setValue(event.target.value)}
            style={{
              padding: 12,
              fontSize: 18,
              color: colors.text,
              colorScheme: isDark ? 'dark' : 'light',
            }}
          />
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onCancel} />
            <Button label="OK" isDisabled={!isInRange} onPress={() => onConfirm(value)} />
          </ButtonRow>
        </View>
      </ModalBackdrop>
    </Modal>
  );
}

/** Stands in for the phone's picker with the browser's own date or time input. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}
