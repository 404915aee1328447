import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useConfirm} from '../../components/useConfirm';
import {useAccount} from '../../hooks/account/useAccount';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {useDeleteAccount} from '../../hooks/settings/useDeleteAccount';
import {DependentChildren} from '../families/DependentChildren';
import {OfflineBanner} from '../shared/OfflineBanner';

const ATHLETE_CONSEQUENCES = [
  {name: 'records', icon: 'chart', color: 'physical'},
  {name: 'athleteLinks', icon: 'people', color: 'mental'},
  {name: 'billing', icon: 'card', color: 'yellow'},
] as const;

const ADULT_CONSEQUENCES = [
  {name: 'adultLinks', icon: 'people', color: 'mental'},
  {name: 'athletesKeepData', icon: 'shield', color: 'future'},
  {name: 'billing', icon: 'card', color: 'yellow'},
] as const;

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useDeleteAccount();
  const {role, displayName} = useAccount();
  const isAthlete = role === 'athlete';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', {displayName}),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const footer = (
    <>
      {deletion.error && (
        <Banner
          tone="error"
          message={getErrorMessage(deletion.error, {
            child_depends_on_parent: t('settings.deletion.childDepends'),
          })}
        />
      )}
      <Button
        label={t('settings.deletion.action')}
        variant="danger"
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('settings.deletion.title')} />} footer={footer}>
      <OfflineBanner />
      <DependentChildren />
      <AppText variant="lead">{t('settings.deletion.message')}</AppText>
      <Card spacing="rows">
        {(isAthlete ? ATHLETE_CONSEQUENCES : ADULT_CONSEQUENCES).map(({name, icon, color}) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`settings.deletion.${name}.title`)}
            subtitle={t(`settings.deletion.${name}.detail`)}
          />
        ))}
      </Card>
      {isAthlete && (
        <Button
          label={t('settings.deletion.exportFirst')}
          icon="share"
          variant="secondary"
          onPress={() => navigation.navigate('Export')}
        />
      )}
    </Screen>
  );
}
