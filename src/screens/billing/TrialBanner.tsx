import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {isMember} from '../../domain/access';
import {useEntitlement, useServerTime} from '../../hooks/billing/useEntitlement';
import {describeEntitlement} from './describeEntitlement';

/** One quiet line with the trial's days left, or its end. Members see nothing. */
export function TrialBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement().data;
  const now = useServerTime();
  if (!entitlement || isMember(entitlement, now)) {
    return null;
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Paywall')}
      className="min-h-11 flex-row items-center gap-2 rounded-2xl bg-accent-soft px-4 py-2 active:opacity-70">
      <Icon name="clock" size={18} color="accent" isFilled />
      <AppText className="flex-1">{describeEntitlement(entitlement, now)}</AppText>
      <AppText variant="label" tone="accent">
        {t('billing.seePlans')}
      </AppText>
    </Pressable>
  );
}
