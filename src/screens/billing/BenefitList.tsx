import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';

const BENEFITS = [
  {name: 'habits', icon: 'routine', color: 'physical'},
  {name: 'mindset', icon: 'breathing', color: 'mental'},
  {name: 'journal', icon: 'journal', color: 'spiritual'},
  {name: 'notes', icon: 'note', color: 'emotional'},
  {name: 'goals', icon: 'goal', color: 'future'},
] as const;

export function BenefitList(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeading title={t('billing.benefits.heading')} />
      <Card spacing="rows">
        {BENEFITS.map(({name, icon, color}) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`billing.benefits.${name}.title`)}
            subtitle={t(`billing.benefits.${name}.detail`)}
          />
        ))}
      </Card>
    </>
  );
}
