import type {ReactElement} from 'react';
import type {AthleteDetail} from '../../models/reports';

export function FamilySection(_props: {athlete: AthleteDetail}): ReactElement | null {
  return null;
}
