import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CrisisLine} from './CrisisLine';

export function SupportScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen glow="purple" header={<ScreenHeader title={t('mindset.support.title')} />}>
      <AppText variant="reading" tone="secondary">
        {t('mindset.support.intro')}
      </AppText>
      <Card isHighlighted>
        <CardHeader icon="support" iconColor="rose" title={t('mindset.support.lineTitle')} />
        <CrisisLine />
      </Card>
      <Card>
        <CardHeader icon="people" iconColor="sky" title={t('mindset.support.adultTitle')} />
        <AppText>{t('mindset.support.adultMessage')}</AppText>
        <AppText variant="label">{t('mindset.support.openersTitle')}</AppText>
        {t('mindset.support.openers', {returnObjects: true}).map(opener => (
          <View key={opener} className="rounded-2xl rounded-bl-md bg-accent-soft px-4 py-3">
            <AppText>{opener}</AppText>
          </View>
        ))}
      </Card>
      <Banner tone="warning" message={t('mindset.support.emergency')} />
    </Screen>
  );
}
