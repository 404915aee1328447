import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {Skeleton} from '../../components/Skeleton';
import {isManagedChild, useFamily} from '../../hooks/families/useFamily';
import type {AthleteDetail} from '../../models/reports';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {ChildRow} from './ChildRow';
import {OtherAdults} from './OtherAdults';

/** What only a parent sees on an athlete's detail. */
export function FamilySection({athlete}: {athlete: AthleteDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {athleteId, displayName: name} = athlete;
  const query = useFamily(athleteId);
  const family = query.data;
  if (!family) {
    return (
      <QueryPlaceholder query={query} isCompact>
        <Skeleton height={74} />
      </QueryPlaceholder>
    );
  }

  const {birthYear} = family;
  return (
    <>
      {family.needsConsent && (
        <Banner
          tone="warning"
          icon="shield"
          title={t('families.consent.title', {name})}
          message={t('families.consent.message')}
          action={{
            label: t('families.consent.review'),
            onPress: () => navigation.navigate('Consent', {athleteId, athleteName: name}),
          }}
        />
      )}
      {(family.account || birthYear !== null) && (
        <Card spacing="rows">
          {isManagedChild(family) && <ChildRow child={family} />}
          {birthYear !== null && (
            <ListRow
              icon="birthday"
              iconColor="lavender"
              title={t('families.age.row', {birthYear})}
              subtitle={t('families.age.detail')}
              onPress={() => navigation.navigate('ChildAge', {athleteId, name, birthYear})}
            />
          )}
        </Card>
      )}
      {family.adults.length > 0 && <SectionHeading title={t('families.adults.heading')} />}
      <OtherAdults family={family} />
    </>
  );
}
