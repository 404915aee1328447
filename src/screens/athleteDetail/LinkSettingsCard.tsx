import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {showToast} from '../../components/showToast';
import {SwitchRow} from '../../components/SwitchRow';
import {useConfirm} from '../../components/useConfirm';
import {useAccount} from '../../hooks/account/useAccount';
import {useDependentChildren} from '../../hooks/families/useFamily';
import {useMuteAthlete} from '../../hooks/links/useMuteAthlete';
import {useUnlinkAthlete} from '../../hooks/links/useUnlinkAthlete';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {RosterAthlete} from '../../models/reports';

export function LinkSettingsCard({athlete}: {athlete: RosterAthlete}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const isCoach = useAccount().role === 'coach';
  const name = athlete.displayName;
  const isOnlyWayToSignIn = useDependentChildren().some(
    child => child.athleteId === athlete.athleteId,
  );
  const [isMuted, setIsMuted] = useMuteAthlete(athlete);
  const unlinking = useUnlinkAthlete(athlete, () => {
    navigation.dispatch(StackActions.popTo('Roster'));
    showToast({message: t('roster.link.removed', {name})});
  });

  async function confirmUnlink(): Promise<void> {
    if (isOnlyWayToSignIn) {
      navigation.navigate('DependentChild', {athleteId: athlete.athleteId});
      return;
    }
    const isConfirmed = await confirm({
      title: t('roster.link.confirmTitle', {name}),
      message: t(isCoach ? 'roster.link.coachWarning' : 'roster.link.parentWarning'),
      confirmLabel: t('roster.link.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlinking.mutate();
    }
  }

  return (
    <>
      <Card spacing="rows">
        <SwitchRow
          label={t('roster.link.mute')}
          description={t('roster.link.muteHint')}
          isChecked={isMuted}
          isDisabled={!isOnline}
          onChange={setIsMuted}
        />
      </Card>
      <Button
        variant="secondary"
        icon="userRemove"
        label={t('roster.link.remove')}
        isLoading={unlinking.isPending}
        isDisabled={!isOnline}
        onPress={confirmUnlink}
      />
    </>
  );
}
