import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {formatPickerValue} from '../../components/DateTimeField';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useAccount, useProfile} from '../../hooks/account/useAccount';
import {useStartJournal} from '../../hooks/journal/useStartJournal';
import {useStoredValue} from '../../hooks/preferences/useStoredValue';
import {usePushPermission} from '../../hooks/reminders/usePushPermission';

function ChildSetup({onSkip}: {onSkip: () => void}): ReactElement {
  const {t} = useTranslation();
  const {displayName: name} = useAccount();
  const {sport, level, morningReminder, nightReminder} = useProfile();
  const {request: requestPermission} = usePushPermission();
  const journalStart = useStartJournal();

  return (
    <Screen
      glow="lime"
      isCentered
      footer={
        <>
          <Button
            label={t('families.setup.submit')}
            isLoading={journalStart.isPending}
            onPress={() => void requestPermission().finally(() => journalStart.mutate())}
          />
          <Button
            variant="text"
            label={t(journalStart.isError ? 'common.notNow' : 'families.setup.skip')}
            isDisabled={journalStart.isPending}
            onPress={onSkip}
          />
        </>
      }>
      <View className="items-center gap-2 pb-3">
        <Avatar name={name} size={88} />
        <AppText variant="title" isHeading className="max-w-full text-center">
          {t('families.setup.title', {name})}
        </AppText>
        <AppText variant="reading" tone="secondary" className="text-center">
          {t('families.setup.message')}
        </AppText>
      </View>
      <Card spacing="rows">
        <ListRow
          icon="trophy"
          iconColor="physical"
          title={`${sport} · ${t(`common.levels.${level}`)}`}
          subtitle={t('families.setup.profile')}
        />
        <ListRow
          icon="bell"
          iconColor="yellow"
          title={t('families.setup.remindersTitle')}
          subtitle={t('families.setup.reminders', {
            morning: formatPickerValue('time', morningReminder),
            night: formatPickerValue('time', nightReminder),
          })}
        />
        <ListRow
          icon="lock"
          iconColor="lime"
          title={t('families.setup.journalTitle')}
          subtitle={t('families.setup.journal')}
        />
      </Card>
    </Screen>
  );
}

/**
 * Takes the place of onboarding for a child whose parent made the account. The journal key is made
 * only once the child says that the phone is theirs, so a parent's phone does not end up holding it.
 */
export function ChildSetupGate({children}: {children: ReactNode}): ReactNode {
  const {email} = useAccount();
  const {journalKeyId} = useProfile();
  const [isSkipped, setIsSkipped] = useStoredValue<boolean>('childSetupSkipped');
  const needsSetup = email === null && journalKeyId === null && !isSkipped;
  return needsSetup ? <ChildSetup onSkip={() => setIsSkipped(true)} /> : children;
}
