import {useTranslation} from 'react-i18next';
import {hasSimpleCheckIn} from '../../domain/levels';
import {useProfile} from '../../hooks/account/useAccount';
import type {Area} from '../../models/records';

/** Returns a function that names an area as the athlete's check-in does. */
export function useAreaLabel(): (area: Area) => string {
  const {t} = useTranslation();
  const group = hasSimpleCheckIn(useProfile().level) ? 'rookieAreas' : 'areas';
  return area => t(`common.${group}.${area}`);
}
