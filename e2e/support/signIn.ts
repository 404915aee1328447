import {expect, type Page} from '@playwright/test';
import {fetchSentMail} from '../../dev/devApi';
import type {DevServer} from './devServer';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send my code'}).click();
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
}

/** Returns the code in the newest email to `email`. */
export async function fetchSignInCode(server: DevServer, email: string): Promise<string> {
  const [mail] = await fetchSentMail(server.client, email);
  const code = mail?.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error(`No sign-in code was sent to ${email}.`);
  }
  return code;
}

/** Signs in from Welcome with the emailed code. */
export async function signInByEmail(page: Page, server: DevServer, email: string): Promise<void> {
  await requestCode(page, email);
  const code = await fetchSignInCode(server, email);
  await page.getByRole('textbox', {name: 'Sign-in code'}).fill(code);
}
