import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {TextField} from '../../components/TextField';
import {useConfirm} from '../../components/useConfirm';
import {useJournalKeys} from '../../hooks/journal/useJournalKeys';
import {useStartJournal} from '../../hooks/journal/useStartJournal';
import {useUnlockJournal} from '../../hooks/journal/useUnlockJournal';
import {PRIVATE_INPUT_PROPS} from './entryDisplay';

export function UnlockJournalScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {lockReason} = useJournalKeys();
  const unlockJournal = useUnlockJournal();
  const startJournal = useStartJournal();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function closeScreen(message: string): void {
    showToast({message});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function submitCode(): Promise<void> {
    const result = await unlockJournal(code);
    setError(result.error);
    if (result.error === undefined) {
      closeScreen(t(result.isCurrentKey ? 'journal.unlock.done' : 'journal.unlock.doneEarlier'));
    }
  }

  async function confirmNewJournal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('journal.restart.confirmTitle'),
      message: t('journal.restart.confirmMessage'),
      confirmLabel: t('journal.restart.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      startJournal.mutate(undefined, {onSuccess: () => closeScreen(t('journal.restart.done'))});
    }
  }

  return (
    <Screen
      glow="purple"
      header={<ScreenHeader title={t('journal.unlock.title')} />}
      footer={<Button icon="unlock" label={t('journal.unlock.submit')} onPress={submitCode} />}>
      <AppText variant="reading" tone="secondary">
        {t('journal.unlock.intro')}
      </AppText>
      <Card>
        <TextField
          {...PRIVATE_INPUT_PROPS}
          label={t('journal.recovery.title')}
          hint={t('journal.unlock.hint')}
          multiline
          minLineCount={2}
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={code}
          error={error}
          onChangeText={text => {
            setCode(text);
            setError(undefined);
          }}
          onSubmitEditing={submitCode}
        />
      </Card>
      {lockReason === 'missingKey' && (
        <Card>
          <CardHeader icon="journal" iconColor="spiritual" title={t('journal.restart.title')} />
          <AppText tone="secondary">{t('journal.restart.message')}</AppText>
          <Button
            isCompact
            variant="secondary"
            label={t('journal.restart.action')}
            isLoading={startJournal.isPending}
            onPress={confirmNewJournal}
          />
        </Card>
      )}
    </Screen>
  );
}
