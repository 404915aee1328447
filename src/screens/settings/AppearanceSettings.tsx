import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeading} from '../../components/SectionHeading';
import {SegmentedControl} from '../../components/SegmentedControl';
import {showStorageErrorToast} from '../../hooks/errors/showErrorToast';
import {useAppearance} from '../../hooks/preferences/useAppearance';
import type {Appearance} from '../../theme/ThemeProvider';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceSettings(): ReactElement {
  const {t} = useTranslation();
  const {appearance, setAppearance} = useAppearance();
  return (
    <>
      <SectionHeading title={t('settings.appearance.title')} />
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({value, label: t(`settings.appearance.${value}`)}))}
        value={appearance}
        onChange={value => setAppearance(value).catch(showStorageErrorToast)}
      />
    </>
  );
}
