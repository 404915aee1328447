import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import type {CheckInDraft} from '../../domain/checkIn';
import {AREAS} from '../../models/records';

interface CheckInSummaryProps {
  ratings: CheckInDraft['ratings'];
  onEdit: () => void;
}

export function CheckInSummary({ratings, onEdit}: CheckInSummaryProps): ReactElement {
  const {t} = useTranslation();
  const spokenRatings = AREAS.map(area => `${t(`common.areas.${area}`)} ${ratings[area]}`);
  return (
    <Card spacing="rows">
      <ListRow
        icon="check"
        iconColor="lime"
        title={t('checkIn.title')}
        aria-label={t('checkIn.edit', {ratings: spokenRatings.join(', ')})}
        subtitle={
          <View className="flex-row flex-wrap gap-x-2.5">
            {AREAS.map(area => (
              <View key={area} className="flex-row items-center gap-0.5">
                <Icon name={area} size={14} color={area} isFilled />
                <AppText tone="secondary">{ratings[area]}</AppText>
              </View>
            ))}
          </View>
        }
        trailing={<Icon name="edit" size={18} color="secondary" />}
        onPress={onEdit}
      />
    </Card>
  );
}
