import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedRing} from '../../components/SegmentedRing';
import {
  getSessionDurationMs,
  getStepIndex,
  getStepStartMs,
  GUIDED_SESSIONS,
  type SessionId,
} from '../../domain/guidedSessions';
import {useCue} from '../../hooks/mindset/useCue';
import {type Timer, useTimer} from '../../hooks/mindset/useTimer';
import {FinishView} from './FinishView';
import {SESSION_ICONS} from './sessionIcons';
import {PauseButton, TimeLeft} from './TimerControls';

function SessionRun({sessionId, timer}: {sessionId: SessionId; timer: Timer}): ReactElement {
  const {t} = useTranslation();
  const {title, steps} = t(`mindset.sessions.${sessionId}`, {returnObjects: true});
  const stepIndex = getStepIndex(sessionId, timer.elapsedMs);
  const stepText = steps[stepIndex] ?? '';
  const nextStepMs = getStepStartMs(sessionId, stepIndex + 1);
  useCue(stepText);

  const segments = GUIDED_SESSIONS[sessionId].stepSeconds.map((seconds, index) => ({
    weight: 1,
    progress: (timer.elapsedMs - getStepStartMs(sessionId, index)) / (seconds * 1000),
    color: 'violet' as const,
  }));
  const footer = (
    <>
      <TimeLeft remainingMs={nextStepMs - timer.elapsedMs} />
      <View className="flex-row items-center justify-center gap-6">
        <IconButton
          variant="tonal"
          size={52}
          isFilled
          icon="previous"
          label={t('mindset.guided.previous')}
          isDisabled={stepIndex === 0}
          onPress={() => timer.seek(getStepStartMs(sessionId, stepIndex - 1))}
        />
        <PauseButton timer={timer} />
        <IconButton
          variant="tonal"
          size={52}
          isFilled
          icon="next"
          label={t('mindset.guided.skip')}
          onPress={() => timer.seek(nextStepMs)}
        />
      </View>
    </>
  );
  return (
    <Screen
      glow="purple"
      isCentered
      header={<ScreenHeader leading="close" title={title} />}
      footer={footer}>
      <View className="items-center gap-4">
        <SegmentedRing segments={segments} size={132} strokeWidth={8}>
          <IconTile {...SESSION_ICONS[sessionId]} size={60} />
        </SegmentedRing>
        <AppText variant="label" tone="accent">
          {t('common.step', {step: stepIndex + 1, stepCount: steps.length})}
        </AppText>
      </View>
      {/* The minimum height keeps the ring in place as the text changes. */}
      <View className="min-h-[168px]">
        <AppText variant="subtitle" weight="medium" className="text-center">
          {stepText}
        </AppText>
      </View>
    </Screen>
  );
}

export function GuidedSessionScreen({
  route,
}: StaticScreenProps<{sessionId: SessionId}>): ReactElement {
  const {sessionId} = route.params;
  const {t} = useTranslation();
  const timer = useTimer(getSessionDurationMs(sessionId));
  return timer.isFinished ? (
    <FinishView
      title={t('mindset.guided.doneTitle')}
      message={t(`mindset.sessions.${sessionId}.closing`)}
    />
  ) : (
    <SessionRun sessionId={sessionId} timer={timer} />
  );
}
