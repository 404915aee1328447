import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {useServices} from '../../hooks/session/useServices';
import {BreathingSquare} from './BreathingSquare';

interface FinishViewProps {
  title: string;
  message: string;
  /** Shown above the Done button. */
  children?: ReactNode;
}

export function FinishView({title, message, children}: FinishViewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  const footer = (
    <>
      {children}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen glow="purple" isCentered footer={footer}>
      <View aria-hidden className="mb-5 self-center">
        <BreathingSquare side={156} strokeWidth={6} />
        <View className="absolute inset-0 items-center justify-center">
          <Icon name="check" size={64} isFilled />
        </View>
      </View>
      <AppText variant="title" isHeading className="text-center">
        {title}
      </AppText>
      <AppText variant="reading" tone="secondary" className="text-center">
        {message}
      </AppText>
    </Screen>
  );
}
