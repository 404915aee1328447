import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {StepHeading} from '../../components/StepHeading';
import {type ConsentTarget, useGiveConsent} from '../../hooks/families/useParentActions';
import {OfflineBanner} from '../shared/OfflineBanner';
import {ConsentActions} from './ConsentActions';
import {ConsentNotice} from './ConsentNotice';

type Props = StaticScreenProps<ConsentTarget & {athleteName: string}>;

export function ConsentScreen({route}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = route.params.athleteName;
  const consent = useGiveConsent(route.params);
  const [isAccepted, setIsAccepted] = useState(false);

  function handleConsented(): void {
    showToast({message: t('families.consent.given', {name}), tone: 'success'});
    navigation.goBack();
  }

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader />}
      footer={
        <ConsentActions
          label={t('families.consent.submit')}
          isAccepted={isAccepted}
          submission={consent}
          onSubmit={() => consent.mutate(undefined, {onSuccess: handleConsented})}
        />
      }>
      <OfflineBanner />
      <StepHeading
        title={t('families.consent.title', {name})}
        message={t('families.consent.message')}
      />
      <ConsentNotice childName={name} isAccepted={isAccepted} onAcceptedChange={setIsAccepted} />
    </Screen>
  );
}
