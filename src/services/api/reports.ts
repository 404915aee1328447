import type {AxiosInstance} from 'axios';
import type {AthleteDetail, Roster} from '../../models/reports';

export async function fetchRoster(client: AxiosInstance): Promise<Roster> {
  return (await client.get<Roster>('/athletes')).data;
}

/** Rejects with `not_found` once the link has ended. */
export async function fetchAthleteDetail(
  client: AxiosInstance,
  athleteId: string,
): Promise<AthleteDetail> {
  return (await client.get<AthleteDetail>(`/athletes/${athleteId}`)).data;
}
