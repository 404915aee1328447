import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useNotices} from '../../hooks/links/useNotices';

/** Tells the athlete of each new link until they dismiss it. */
export function LinkNotices(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {notices, dismissNotice} = useNotices();
  return (
    <>
      {notices.map(({id, personName, personRole}) => (
        <Banner
          key={id}
          tone="success"
          icon="link"
          title={t(
            personRole === 'coach' ? 'connections.notice.coach' : 'connections.notice.parent',
            {
              name: personName,
            },
          )}
          message={t('connections.notice.message')}
          action={{
            label: t('connections.notice.review'),
            onPress() {
              dismissNotice(id);
              navigation.navigate('Connections');
            },
          }}
          onDismiss={() => dismissNotice(id)}
        />
      ))}
    </>
  );
}
