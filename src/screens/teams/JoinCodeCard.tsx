import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/useConfirm';
import {showErrorToast} from '../../hooks/errors/showErrorToast';
import {useServices} from '../../hooks/session/useServices';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {useRotateJoinCode} from '../../hooks/teams/useTeamActions';
import type {Team} from '../../models/teams';

export function formatJoinCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function JoinCodeCard({team}: {team: Team}): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const rotation = useRotateJoinCode(team.id);
  const code = formatJoinCode(team.joinCode);

  function shareCode(): void {
    sharing.shareText(t('teams.code.shareMessage', {name: team.name, code})).catch(showErrorToast);
  }

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('teams.code.rotateTitle'),
      message: t('teams.code.rotateMessage', {code}),
      confirmLabel: t('teams.code.rotateConfirm'),
    });
    if (isConfirmed) {
      rotation.mutate();
    }
  }

  return (
    <Card isHighlighted aria-label={t('teams.code.title')}>
      <View className="items-center">
        <AppText tone="secondary">{t('teams.code.title')}</AppText>
        <AppText variant="display" selectable numberOfLines={1} adjustsFontSizeToFit>
          {code}
        </AppText>
        <AppText tone="secondary" className="text-center">
          {t('teams.code.hint')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('teams.code.rotate')}
          isLoading={rotation.isPending}
          isDisabled={!isOnline}
          onPress={confirmRotation}
        />
        <Button icon="share" label={t('common.share')} onPress={shareCode} />
      </ButtonRow>
    </Card>
  );
}
