import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import type {IconName} from '../../components/Icon';
import type {FillName} from '../../theme/colors';

interface FactCardProps {
  icon: IconName;
  iconColor: FillName;
  title: string;
  facts: readonly string[];
}

/** A titled bullet list, for explaining what is stored and shared. */
export function FactCard({facts, ...headerProps}: FactCardProps): ReactElement {
  return (
    <Card>
      <CardHeader {...headerProps} />
      <View role="list" className="gap-2">
        {facts.map(fact => (
          <View key={fact} role="listitem" className="flex-row gap-3 pl-1">
            <AppText aria-hidden tone="secondary" weight="semibold">
              •
            </AppText>
            <AppText className="flex-1">{fact}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
