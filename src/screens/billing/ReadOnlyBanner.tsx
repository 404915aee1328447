import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import type {GatedFeature} from '../../domain/access';
import {useIsReadOnly} from '../../hooks/billing/AccessProvider';

/** Explains why `feature` is read-only. Renders nothing while it is not. */
export function ReadOnlyBanner({feature}: {feature: GatedFeature}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!useIsReadOnly()) {
    return null;
  }
  return (
    <Banner
      icon="lock"
      message={t(`billing.readOnly.${feature}`)}
      action={{
        label: t(feature === 'notes' ? 'billing.seeCoverage' : 'billing.seePlans'),
        onPress: () => navigation.navigate('Paywall', {feature}),
      }}
    />
  );
}
