import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {SyncRow} from './SyncRow';

export function AthleteDataRows(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SyncRow />
      <ListRow
        icon="key"
        iconColor="yellow"
        title={t('settings.recoveryCode')}
        onPress={() => navigation.navigate('RecoveryCode')}
      />
      <ListRow
        icon="share"
        iconColor="mental"
        title={t('settings.export.title')}
        onPress={() => navigation.navigate('Export')}
      />
    </>
  );
}
