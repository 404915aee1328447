import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {IconButton} from '../../components/IconButton';
import {useSupportOffer} from '../../hooks/mindset/useSupportOffer';
import {CrisisLine} from './CrisisLine';

export function SupportCard(): ReactElement | null {
  const {t} = useTranslation();
  const {isOffered, dismiss} = useSupportOffer();
  if (!isOffered) {
    return null;
  }
  return (
    <Card isHighlighted>
      <CardHeader
        icon="heart"
        iconColor="rose"
        title={t('mindset.support.cardTitle')}
        subtitle={t('mindset.support.cardPrivacy')}
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('mindset.support.dismiss')}
            className="-mr-2"
            onPress={dismiss}
          />
        }
      />
      <AppText>{t('mindset.support.cardMessage')}</AppText>
      <CrisisLine />
    </Card>
  );
}
