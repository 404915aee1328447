import {useTranslation} from 'react-i18next';
import {hasSimpleCheckIn} from '../../domain/levels';
import {useProfile} from '../../hooks/account/useAccount';
import type {Area} from '../../models/records';

/** Returns the names that the athlete's check-in uses for the areas. */
export function useAreaNames(): Record<Area, string> {
  const {t} = useTranslation();
  const key = hasSimpleCheckIn(useProfile().level) ? 'common.rookieAreas' : 'common.areas';
  return t(key, {returnObjects: true});
}
