import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';

const PILLARS = [
  {name: 'habits', icon: 'streak', color: 'lime'},
  {name: 'accountability', icon: 'people', color: 'mental'},
  {name: 'mindset', icon: 'breathing', color: 'spiritual'},
] as const;

export function WelcomeHero(): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="grow justify-center gap-6 pb-2">
      <View className="items-center">
        <BrandMark size={104} />
        <AppText variant="display" isHeading className="mt-4">
          {t('common.appName')}
        </AppText>
        <AppText variant="reading" tone="secondary" className="text-center">
          {t('auth.welcome.promise')}
        </AppText>
      </View>
      <Card spacing="rows" isHighlighted>
        {PILLARS.map(({name, icon, color}) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`auth.pillars.${name}.title`)}
            subtitle={t(`auth.pillars.${name}.description`)}
          />
        ))}
      </Card>
    </View>
  );
}
