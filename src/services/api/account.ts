import type {AxiosInstance} from 'axios';
import type {Account} from '../../models/account';
import type {Schemas} from '../../models/api';

export type AccountUpdate = Schemas['AccountUpdate'];

export async function fetchAccount(client: AxiosInstance): Promise<Account> {
  return (await client.get<Account>('/account')).data;
}

export async function updateAccount(
  client: AxiosInstance,
  update: AccountUpdate,
): Promise<Account> {
  return (await client.patch<Account>('/account', update)).data;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}
