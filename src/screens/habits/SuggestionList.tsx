import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {createRecordId} from '../../services/recordId';

interface Suggestion {
  name: string;
  detail?: string;
  onAdd: (itemId: string) => void;
}

function SuggestionRow({name, detail, onAdd}: Suggestion): ReactElement {
  const {t} = useTranslation();
  // The id exists before the tap, so that a double tap writes one item twice and not two items.
  const [itemId] = useState(createRecordId);
  return (
    <ListRow
      title={name}
      subtitle={detail}
      aria-label={t('habits.addSuggestion', {name})}
      onPress={() => onAdd(itemId)}
      trailing={
        <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-soft">
          <Icon name="plus" size={18} color="accent" />
        </View>
      }
    />
  );
}

/** An added suggestion must leave `suggestions`. */
export function SuggestionList({suggestions}: {suggestions: Suggestion[]}): ReactElement {
  return (
    <Card spacing="rows">
      {suggestions.map(suggestion => (
        <SuggestionRow key={suggestion.name} {...suggestion} />
      ))}
    </Card>
  );
}
