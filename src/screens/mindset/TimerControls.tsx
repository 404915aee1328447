import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import type {Timer} from '../../hooks/mindset/useTimer';

export function PauseButton({timer}: {timer: Timer}): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      variant="primary"
      size={68}
      isFilled
      icon={timer.isRunning ? 'pause' : 'play'}
      label={t(timer.isRunning ? 'mindset.pause' : 'mindset.resume')}
      onPress={timer.togglePause}
    />
  );
}

export function TimeLeft({remainingMs}: {remainingMs: number}): ReactElement {
  const {t} = useTranslation();
  const seconds = Math.ceil(remainingMs / 1000);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <AppText tone="secondary" className="text-center">
      {t('mindset.timeLeft', {time})}
    </AppText>
  );
}
