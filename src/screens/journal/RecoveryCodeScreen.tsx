import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useJournalKeys} from '../../hooks/journal/useJournalKeys';
import {useRecoveryCodes} from '../../hooks/journal/useRecoveryCodes';
import {useRecoveryOffer} from '../../hooks/journal/useRecoveryOffer';
import {JournalLock} from './JournalLock';
import {RecoveryCodeCard} from './RecoveryCodeCard';

const TIPS = [
  {name: 'write', icon: 'edit', iconColor: 'sky'},
  {name: 'hide', icon: 'eyeOff', iconColor: 'rose'},
  {name: 'keep', icon: 'shield', iconColor: 'mint'},
] as const;

export function RecoveryCodeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentKey, lockReason} = useJournalKeys();
  const {currentCode, earlierCodes, hasLockedEntries} = useRecoveryCodes();
  const {acknowledgeKey} = useRecoveryOffer();

  const doneButton = currentKey && (
    <Button
      label={t('journal.recovery.done')}
      onPress={() => {
        acknowledgeKey(currentKey.id);
        navigation.goBack();
      }}
    />
  );
  return (
    <Screen
      glow="purple"
      header={<ScreenHeader title={t('journal.recovery.title')} />}
      footer={doneButton}>
      {lockReason && <JournalLock reason={lockReason} />}
      {currentCode && (
        <>
          <AppText variant="reading" tone="secondary">
            {t('journal.recovery.intro')}
          </AppText>
          <RecoveryCodeCard
            isHighlighted
            title={t('journal.recovery.current')}
            code={currentCode}
          />
          <Card spacing="rows">
            {TIPS.map(({name, ...iconProps}) => (
              <ListRow
                key={name}
                {...iconProps}
                title={t(`journal.recovery.tips.${name}.title`)}
                subtitle={t(`journal.recovery.tips.${name}.message`)}
              />
            ))}
          </Card>
        </>
      )}
      {earlierCodes.map(code => (
        <RecoveryCodeCard key={code} title={t('journal.recovery.earlier')} code={code} />
      ))}
      {currentCode && hasLockedEntries && (
        <Button
          variant="text"
          label={t('journal.recovery.enterEarlier')}
          onPress={() => navigation.navigate('UnlockJournal')}
        />
      )}
    </Screen>
  );
}
