import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import type {ManagedChild} from '../../models/families';

export function ChildRow({child}: {child: ManagedChild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="child"
      iconColor="yellow"
      title={t('families.account.title', {name: child.displayName})}
      subtitle={t('families.account.phoneCount', {count: child.account.phones.length})}
      onPress={() => navigation.navigate('ChildAccount', {athleteId: child.athleteId})}
    />
  );
}
