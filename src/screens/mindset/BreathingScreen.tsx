import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {getBreathingState} from '../../domain/breathing';
import {useCue} from '../../hooks/mindset/useCue';
import {useSaveBreathingSession} from '../../hooks/mindset/useSaveBreathingSession';
import {type Timer, useTimer} from '../../hooks/mindset/useTimer';
import {BreathingAnimation} from './BreathingAnimation';
import {FinishView} from './FinishView';
import {PauseButton, TimeLeft} from './TimerControls';

function BreathingRun({timer, durationMs}: {timer: Timer; durationMs: number}): ReactElement {
  const {t} = useTranslation();
  const {phase, countdown} = getBreathingState(timer.elapsedMs);
  const phaseName = t(timer.isRunning ? `mindset.breathing.phases.${phase}` : 'mindset.paused');
  useCue(phaseName);

  const footer = (
    <>
      <ProgressBar
        label={t('mindset.breathing.progress')}
        progress={timer.elapsedMs / durationMs}
        color="violet"
        height={6}
      />
      <TimeLeft remainingMs={durationMs - timer.elapsedMs} />
      <View className="items-center">
        <PauseButton timer={timer} />
      </View>
    </>
  );
  return (
    <Screen
      glow="purple"
      isCentered
      header={<ScreenHeader leading="close" title={t('mindset.breathing.title')} />}
      footer={footer}>
      <BreathingAnimation timer={timer} durationMs={durationMs}>
        <AppText variant="subtitle">{phaseName}</AppText>
        <AppText variant="hero">{countdown}</AppText>
      </BreathingAnimation>
      <AppText variant="reading" tone="secondary" className="text-center">
        {t(timer.isRunning ? `mindset.breathing.cues.${phase}` : 'mindset.breathing.pausedCue')}
      </AppText>
      <AppText variant="caption" tone="secondary" className="text-center">
        {t('mindset.breathing.safety')}
      </AppText>
    </Screen>
  );
}

function BreathingFinish({minutes}: {minutes: number}): ReactElement {
  const {t} = useTranslation();
  const {hasFailed, retry} = useSaveBreathingSession(minutes);
  return (
    <FinishView
      title={t('mindset.breathing.doneTitle')}
      message={t('mindset.breathing.doneMessage', {count: minutes})}>
      {hasFailed && (
        <Banner
          tone="error"
          message={t('mindset.breathing.saveFailed')}
          action={{label: t('common.retry'), onPress: retry}}
        />
      )}
    </FinishView>
  );
}

export function BreathingScreen({route}: StaticScreenProps<{minutes: number}>): ReactElement {
  const {minutes} = route.params;
  const durationMs = minutes * 60_000;
  const timer = useTimer(durationMs);
  return timer.isFinished ? (
    <BreathingFinish minutes={minutes} />
  ) : (
    <BreathingRun timer={timer} durationMs={durationMs} />
  );
}
