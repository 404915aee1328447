import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Pill} from '../../components/Pill';
import {useCurrentMinute} from '../../hooks/clock/useClock';
import {useServices} from '../../hooks/session/useServices';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

interface CodeDisplayProps {
  label: string;
  code: string;
  expiresAt: string;
  testID: string;
}

/** A single-use code, set large for reading across a table, with its time left. */
export function CodeDisplay({label, code, expiresAt, testID}: CodeDisplayProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  // The current minute only triggers the render: it can be 59 seconds older than a new code.
  useCurrentMinute();
  const remainingMs = Math.max(Date.parse(expiresAt) - clock.getNow().getTime(), MINUTE_MS);
  const duration = formatDistanceStrict(remainingMs, 0, {
    unit: remainingMs < HOUR_MS ? 'minute' : 'hour',
  });
  return (
    <View className="items-center gap-1">
      <AppText tone="secondary">{label}</AppText>
      <AppText
        variant="display"
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        className="tracking-[2px]"
        testID={testID}>
        {code}
      </AppText>
      <View>
        <Pill icon="clock" tone="accent" label={t('connections.invite.timeLeft', {duration})} />
      </View>
    </View>
  );
}
