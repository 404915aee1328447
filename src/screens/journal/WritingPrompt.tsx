import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {LiveRegion} from '../../components/LiveRegion';
import {countDaysBetween} from '../../domain/calendar';
import type {LocalDate} from '../../models/calendar';
import type {JournalEntry} from '../../models/records';

const EPOCH_DATE = '1970-01-01';

interface WritingPromptProps {
  type: JournalEntry['type'];
  /** Selects the first prompt, so that each day opens on another one. */
  date: LocalDate;
}

export function WritingPrompt({type, date}: WritingPromptProps): ReactElement {
  const {t} = useTranslation();
  const prompts = t(`journal.prompts.${type}`, {returnObjects: true});
  const [promptIndex, setPromptIndex] = useState(countDaysBetween(EPOCH_DATE, date));
  return (
    <Card isHighlighted>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="caption" tone="secondary">
            {t('journal.editor.prompt')}
          </AppText>
          <LiveRegion>
            <AppText variant="reading" weight="medium">
              {prompts[promptIndex % prompts.length]}
            </AppText>
          </LiveRegion>
        </View>
        <IconButton
          icon="refresh"
          variant="tonal"
          label={t('journal.editor.nextPrompt')}
          onPress={() => setPromptIndex(promptIndex + 1)}
        />
      </View>
    </Card>
  );
}
