import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StepHeading} from '../../components/StepHeading';
import {useCurrentMinute} from '../../hooks/clock/useClock';
import {useCreateChildCode} from '../../hooks/families/useGuardianActions';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {ManagedChild} from '../../models/families';
import {CodeDisplay} from '../connections/CodeDisplay';
import {OfflineBanner} from '../shared/OfflineBanner';
import {formatJoinCode} from '../teams/JoinCodeCard';
import {ManagedChildGuard} from './ManagedChildGuard';

const INSTRUCTIONS = [
  {name: 'open', icon: 'phone', color: 'mental'},
  {name: 'choose', icon: 'signIn', color: 'lavender'},
  {name: 'enter', icon: 'key', color: 'lime'},
] as const;

function CodeInstructions({child}: {child: ManagedChild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {now} = useCurrentMinute();
  const {data: childCode, mutate, isPending} = useCreateChildCode(child.athleteId);
  const isExpired = childCode && Date.parse(childCode.expiresAt) <= now.getTime();
  const isCodeShown = childCode && !isExpired;

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader />}
      footer={
        <>
          <Button
            variant={isCodeShown ? 'secondary' : 'primary'}
            label={t(childCode ? 'families.code.createAgain' : 'families.code.create')}
            isLoading={isPending}
            isDisabled={!isOnline}
            onPress={() => mutate()}
          />
          {!childCode && (
            <Button variant="text" label={t('common.notNow')} onPress={navigation.goBack} />
          )}
        </>
      }>
      <OfflineBanner />
      <StepHeading
        title={t('families.code.title', {name: child.displayName})}
        message={t('families.code.message')}
      />
      {isExpired && <Banner tone="warning" icon="clock" message={t('families.code.expired')} />}
      {isCodeShown && (
        <Card isHighlighted>
          <CodeDisplay
            label={t('families.code.label')}
            code={formatJoinCode(childCode.code)}
            expiresAt={childCode.expiresAt}
            testID="child-code"
          />
        </Card>
      )}
      <Card spacing="rows">
        {INSTRUCTIONS.map(({name, icon, color}) => (
          <ListRow key={name} icon={icon} iconColor={color} title={t(`families.code.${name}`)} />
        ))}
      </Card>
      <Banner icon="lock" message={t('families.code.journal')} />
    </Screen>
  );
}

/** Shows the instructions until a phone that was not signed in before appears on the account. */
function ChildSignInProgress({child}: {child: ManagedChild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {phones} = child.account;
  const [earlierIds] = useState(() => phones.map(phone => phone.id));
  const newPhone = phones.find(phone => !earlierIds.includes(phone.id));
  if (!newPhone) {
    return <CodeInstructions child={child} />;
  }
  return (
    <Screen
      glow="lime"
      isCentered
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <EmptyState
        illustration="athlete"
        title={t('families.code.doneTitle', {name: child.displayName})}
        message={t('families.code.doneMessage', {
          phone: newPhone.deviceName ?? t('families.phones.unnamed'),
        })}
      />
    </Screen>
  );
}

export function ChildCodeView({athleteId}: {athleteId: string}): ReactElement {
  return (
    <ManagedChildGuard
      athleteId={athleteId}
      renderScreen={child => <ChildSignInProgress child={child} />}
    />
  );
}

export function ChildCodeScreen({route}: StaticScreenProps<{athleteId: string}>): ReactElement {
  return <ChildCodeView athleteId={route.params.athleteId} />;
}
