import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

const TOPICS = [
  {name: 'stored', icon: 'cloud', color: 'mental'},
  {name: 'shared', icon: 'eye', color: 'physical'},
  {name: 'neverShared', icon: 'eyeOff', color: 'emotional'},
  {name: 'journal', icon: 'lock', color: 'spiritual'},
  {name: 'children', icon: 'child', color: 'yellow'},
  {name: 'control', icon: 'shield', color: 'future'},
] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <Card isHighlighted>
        <AppText variant="lead">{t('settings.privacy.summary')}</AppText>
      </Card>
      {TOPICS.map(({name, icon, color}) => (
        <Card key={name}>
          <CardHeader icon={icon} iconColor={color} title={t(`settings.privacy.${name}.title`)} />
          <AppText>{t(`settings.privacy.${name}.text`)}</AppText>
        </Card>
      ))}
      <AppText variant="caption" tone="secondary" className="text-center">
        {t('settings.privacy.credits')}
      </AppText>
    </Screen>
  );
}
