import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {IconButton} from '../../components/IconButton';
import {useReviewPrompt} from '../../hooks/seasons/useWeeklyReview';
import {WeekResult} from './WeekResult';

export function WeeklyReviewCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const prompt = useReviewPrompt();
  if (!prompt) {
    return null;
  }
  return (
    <Card>
      <CardHeader
        icon="chart"
        iconColor="lime"
        title={t('seasons.review.cardTitle')}
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('seasons.review.dismiss')}
            onPress={prompt.dismiss}
            className="-m-2"
          />
        }
      />
      <WeekResult score={prompt.score} change={prompt.change} />
      <Button
        variant="secondary"
        isCompact
        label={t('seasons.review.open')}
        onPress={() => navigation.navigate('WeeklyReview')}
      />
    </Card>
  );
}
