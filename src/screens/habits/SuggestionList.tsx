import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';

export interface Suggestion {
  name: string;
  detail?: string;
  onAdd: () => void;
}

export function SuggestionList({suggestions}: {suggestions: Suggestion[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card spacing="rows">
      {suggestions.map(({name, detail, onAdd}) => (
        <ListRow
          key={name}
          title={name}
          subtitle={detail}
          aria-label={t('habits.addSuggestion', {name})}
          onPress={onAdd}
          trailing={
            <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-soft">
              <Icon name="plus" size={18} color="accent" />
            </View>
          }
        />
      ))}
    </Card>
  );
}
