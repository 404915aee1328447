import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StepHeading} from '../../components/StepHeading';
import {useConfirm} from '../../components/useConfirm';
import {getAgeGroup} from '../../domain/levels';
import {createBirthYearSchema, isAgeUnder13} from '../../domain/profile';
import {useToday} from '../../hooks/clock/useClock';
import {useCorrectAge} from '../../hooks/families/useParentActions';
import {BirthdayField} from '../profile/BirthdayField';
import {BirthYearField} from '../profile/BirthYearField';
import {OfflineBanner} from '../shared/OfflineBanner';

type Props = StaticScreenProps<{athleteId: string; name: string; birthYear: number}>;

/** Only for a child who is under 13, whose 13th birthday has therefore not passed yet. */
export function ChildAgeScreen({route}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const {athleteId, name} = route.params;
  const correction = useCorrectAge(athleteId);
  const [yearText, setYearText] = useState(String(route.params.birthYear));
  const [hasHadBirthday, setHasHadBirthday] = useState(false);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const {data: birthYear, error} = createBirthYearSchema(today).safeParse(yearText);
  const needsBirthday = birthYear !== undefined && getAgeGroup(birthYear, today) === 'undecided';

  async function saveAge(): Promise<void> {
    setIsErrorShown(true);
    if (birthYear === undefined) {
      return;
    }
    const isConfirmed =
      isAgeUnder13(birthYear, hasHadBirthday, today) ||
      (await confirm({
        title: t('families.age.confirmTitle', {name}),
        message: t('families.age.confirmMessage'),
        confirmLabel: t('common.confirm'),
      }));
    if (isConfirmed) {
      const age = {birthYear, hasHadBirthday: needsBirthday ? hasHadBirthday : null};
      correction.mutate(age, {onSuccess: () => navigation.goBack()});
    }
  }

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader />}
      footer={
        <Button label={t('common.save')} isLoading={correction.isPending} onPress={saveAge} />
      }>
      <OfflineBanner />
      <StepHeading
        title={t('families.add.birthYear.title', {name})}
        message={t('families.age.message')}
      />
      <BirthYearField
        value={yearText}
        error={isErrorShown ? error?.issues[0]?.message : undefined}
        onChange={setYearText}
      />
      {needsBirthday && (
        <BirthdayField value={hasHadBirthday} isForChild onChange={setHasHadBirthday} />
      )}
    </Screen>
  );
}
