import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BadgeArtwork} from './BadgeArtwork';

/** A badge that tells screen readers its threshold and whether it is earned. */
export function LabeledBadge(props: Required<ComponentProps<typeof BadgeArtwork>>): ReactElement {
  const {t} = useTranslation();
  const state = props.isEarned ? 'earned' : 'unearned';
  return (
    <View
      role="img"
      accessible
      aria-label={t(`progress.badges.${state}`, {count: props.threshold})}>
      <BadgeArtwork {...props} />
    </View>
  );
}
