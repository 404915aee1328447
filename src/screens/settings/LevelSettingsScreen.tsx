import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useConfirm} from '../../components/useConfirm';
import {canLinkAdults} from '../../domain/levels';
import {useProfile} from '../../hooks/account/useAccount';
import {LevelField} from '../profile/LevelField';
import {SaveFooter} from './SaveFooter';
import {useSaveSettings} from './useSaveSettings';

export function LevelSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const profile = useProfile();
  const [level, setLevel] = useState(profile.level);
  const {save, ...saveState} = useSaveSettings(level !== profile.level);

  async function saveLevel(): Promise<void> {
    const isConfirmed =
      canLinkAdults(level) ||
      (await confirm({
        title: t('settings.level.proTitle'),
        message: t('settings.level.proMessage'),
        confirmLabel: t('settings.level.proConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      save({level});
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.level.title')} />}
      footer={<SaveFooter {...saveState} onSave={saveLevel} />}>
      <AppText tone="secondary">{t('settings.level.message')}</AppText>
      <LevelField value={level} onChange={setLevel} isUnder13={profile.isUnder13} />
    </Screen>
  );
}
