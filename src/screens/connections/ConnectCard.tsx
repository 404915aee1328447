import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {IconButton} from '../../components/IconButton';
import {canLinkAdults} from '../../domain/levels';
import {useAccount, useProfile} from '../../hooks/account/useAccount';
import {useLinks} from '../../hooks/links/useLinks';
import {useStoredValue} from '../../hooks/preferences/useStoredValue';

export function ConnectCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {level} = useProfile();
  const {uploadsPaused} = useAccount();
  const {data: links} = useLinks();
  const [isDismissed, setIsDismissed] = useStoredValue<boolean>('connectCardDismissed');
  // While uploads are paused, ConsentBanner already asks for a parent.
  if (links?.length !== 0 || isDismissed || uploadsPaused || !canLinkAdults(level)) {
    return null;
  }
  return (
    <Card>
      <CardHeader
        icon="people"
        iconColor="mental"
        title={t('connections.card.title')}
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('connections.card.dismiss')}
            className="-m-2"
            onPress={() => setIsDismissed(true)}
          />
        }
      />
      <AppText tone="secondary">{t('connections.card.message')}</AppText>
      <Button
        variant="secondary"
        label={t('connections.card.action')}
        onPress={() => navigation.navigate('Connections')}
      />
    </Card>
  );
}
