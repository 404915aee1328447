import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {formatDate} from '../../domain/dateFormats';
import {useToday} from '../../hooks/clock/useClock';
import type {DailyContent} from '../../models/content';

/** The day's verse, message, prayer and quote. */
export function MorningReading({
  query,
}: {
  query: UseQueryResult<DailyContent | null>;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();

  // Later attempts keep the banner, so that retries in the background do not move the page.
  if (!query.data && !query.isFetched) {
    return (
      <SkeletonGroup>
        <Skeleton height={20} />
        <Skeleton height={20} width="80%" />
        <Skeleton width="30%" />
        <Skeleton height={80} radius={16} />
        <Skeleton height={96} radius={16} />
      </SkeletonGroup>
    );
  }
  if (!query.data) {
    return (
      <Banner
        tone="offline"
        message={t('today.morningStart.unavailable')}
        action={{
          label: t(query.isFetching ? 'common.loading' : 'today.morningStart.retry'),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }

  const {date, verse, verseRef, message, prayer, quote, quoteAuthor} = query.data;
  return (
    <>
      {date !== today && (
        <Pill
          icon="clock"
          label={t('today.morningStart.earlier', {date: formatDate(date, 'long')})}
        />
      )}
      <View className="gap-2">
        <AppText variant="lead">{verse}</AppText>
        <AppText variant="label" tone="accent">
          {verseRef}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      <View className="gap-1 rounded-2xl bg-accent-soft px-4 py-3">
        <View className="flex-row items-center gap-1.5">
          <Icon name="spiritual" size={16} color="accent" isFilled />
          <AppText variant="label">{t('today.morningStart.prayer')}</AppText>
        </View>
        <AppText>{prayer}</AppText>
      </View>
      <View className="flex-row gap-2 py-1">
        <Icon name="quote" color="score" isFilled />
        <View className="flex-1">
          <AppText weight="medium">{quote}</AppText>
          {quoteAuthor ? <AppText tone="secondary">{quoteAuthor}</AppText> : null}
        </View>
      </View>
    </>
  );
}
