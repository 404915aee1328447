import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Checkbox} from '../../components/Checkbox';
import {FactCard} from '../connections/FactCard';

const TOPICS = [
  {name: 'stored', icon: 'cloud', color: 'mental'},
  {name: 'shared', icon: 'eye', color: 'physical'},
  {name: 'control', icon: 'shield', color: 'future'},
] as const;

interface ConsentNoticeProps {
  childName: string;
  isAccepted: boolean;
  onAcceptedChange: (isAccepted: boolean) => void;
}

/** When this text changes in substance, raise the server's CONSENT_NOTICE_VERSION. */
export function ConsentNotice({
  childName,
  isAccepted,
  onAcceptedChange,
}: ConsentNoticeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {TOPICS.map(({name, icon, color}) => (
        <FactCard
          key={name}
          icon={icon}
          iconColor={color}
          title={t(`families.consent.${name}.title`)}
          facts={t(`families.consent.${name}.facts`, {returnObjects: true})}
        />
      ))}
      <Card spacing="rows" isHighlighted>
        <Checkbox
          label={t('families.consent.statement', {name: childName})}
          isChecked={isAccepted}
          onChange={onAcceptedChange}
        />
      </Card>
    </>
  );
}
