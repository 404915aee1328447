import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useIsNarrow} from '../theme/useScaledWidth';
import {AppText} from './AppText';
import {Card} from './Card';

interface StatTileProps {
  label: string;
  value: string | number;
}

/** A number over its label. Tiles in a `flex-row gap-2` View share its width equally. */
export function StatTile({label, value}: StatTileProps): ReactElement {
  const labelVariant = useIsNarrow() ? 'caption' : 'body';
  return (
    <Card spacing="none" className="flex-1">
      <View
        role="group"
        accessible
        aria-label={`${label}: ${value}`}
        className="items-center gap-0.5 px-1 py-4">
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText
          variant={labelVariant}
          tone="secondary"
          maxFontSizeMultiplier={1.5}
          className="text-center">
          {label}
        </AppText>
      </View>
    </Card>
  );
}
