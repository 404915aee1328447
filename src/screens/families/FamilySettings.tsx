import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {useManagedChildren} from '../../hooks/families/useFamily';
import {ChildRow} from './ChildRow';

export function FamilySettings(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const children = useManagedChildren();
  return (
    <>
      <SectionHeading title={t('families.settingsHeading')} />
      <Card spacing="rows">
        <ListRow
          icon="phone"
          iconColor="mental"
          title={t('families.phones.title')}
          onPress={() => navigation.navigate('SignedInPhones')}
        />
        {children.map(child => (
          <ChildRow key={child.athleteId} child={child} />
        ))}
      </Card>
    </>
  );
}
