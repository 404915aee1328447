import type {AxiosInstance} from 'axios';
import type {Account} from '../../models/account';
import type {Schemas} from '../../models/api';
import {fetchAccount} from './account';
import {hasErrorCode} from './client';

export type AthleteOnboarding = Schemas['AthleteOnboarding'];
export type AdultOnboarding = Schemas['AdultOnboarding'];

async function postOnboarding(
  client: AxiosInstance,
  path: string,
  details: AthleteOnboarding | AdultOnboarding,
): Promise<Account> {
  try {
    return (await client.post<Account>(path, details)).data;
  } catch (error) {
    // An earlier attempt succeeded, and its response was lost.
    if (hasErrorCode(error, 'already_onboarded')) {
      return fetchAccount(client);
    }
    throw error;
  }
}

export function onboardAthlete(
  client: AxiosInstance,
  details: AthleteOnboarding,
): Promise<Account> {
  return postOnboarding(client, '/account/athlete', details);
}

export function onboardAdult(client: AxiosInstance, details: AdultOnboarding): Promise<Account> {
  return postOnboarding(client, '/account/adult', details);
}
