import type {Page} from '@playwright/test';
import {fetchAccount} from '../src/services/api/account';
import {expect, test} from './support/fixtures';
import {fetchSignInCode, requestCode, signInByEmail} from './support/signIn';
import {createAthlete, createEmail, signInUser} from './support/users';

function pressContinue(page: Page): Promise<void> {
  return page.getByRole('button', {name: 'Continue'}).click();
}

/** Goes from the role choice to the last step, which asks for notifications. */
async function answerAthleteSteps(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^Athlete/}).click();
  await page.getByRole('textbox', {name: 'Your name'}).fill('José Ríos');
  await pressContinue(page);
  await page.getByRole('textbox', {name: 'Birth year'}).fill('2010');
  await pressContinue(page);
  await page.getByRole('radio', {name: 'Soccer'}).click();
  await pressContinue(page);
  await page.getByRole('radio', {name: /^Varsity/}).click();
  await pressContinue(page);
  await expect(page.getByRole('button', {name: 'Night reminder, 8:30 PM'})).toBeVisible();
  await pressContinue(page);
}

test(
  'a new athlete starts with a streak of 0 and empty lists',
  {tag: '@check-1'},
  async ({server, openApp}) => {
    const page = await openApp();

    await signInByEmail(page, server, createEmail());
    await answerAthleteSteps(page);
    await page.getByRole('button', {name: 'Allow notifications'}).click();

    await expect(page.getByRole('group', {name: 'Daily Standard'})).toContainText('0 of 5');
    await expect(page.getByRole('img', {name: '0-day streak'})).toBeVisible();
    await expect(page.getByText('Win the morning and the night')).toBeVisible();
    await page.getByRole('tab', {name: 'Goals'}).click();
    await expect(page.getByText('What are you chasing?')).toBeVisible();
    await page.getByRole('tab', {name: 'Mindset'}).click();
    await page.getByRole('button', {name: /^Journal/}).click();
    await expect(page.getByText('Your first page is waiting')).toBeVisible();
  },
);

test('a lost onboarding response leaves the athlete with an open journal', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signInUser(server));
  await answerAthleteSteps(page);
  await page.route('**/account/athlete', async route => {
    await route.fetch();
    await route.abort();
  });

  await page.getByRole('button', {name: 'Not now'}).click();

  await expect(page.getByRole('textbox', {name: 'One thing I’m grateful for'})).toBeVisible();
});

test('a coach onboards with a name', async ({server, openApp}) => {
  const user = await signInUser(server);
  const page = await openApp(user);

  await page.getByRole('button', {name: /^Coach/}).click();
  await page.getByRole('textbox', {name: 'Your name'}).fill(' Coach Díaz ');
  await pressContinue(page);
  await page.getByRole('button', {name: 'Allow notifications'}).click();

  await expect
    .poll(() => fetchAccount(user.client))
    .toMatchObject({role: 'coach', displayName: 'Coach Díaz'});
});

test('a returning athlete signs in with a resent code', async ({server, openApp}) => {
  const {email} = await createAthlete(server);
  const page = await openApp();
  await requestCode(page, ` ${email.toUpperCase()}`);

  await page.getByRole('button', {name: 'Send a new code'}).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await page
    .getByRole('textbox', {name: 'Sign-in code'})
    .fill(await fetchSignInCode(server, email));

  await expect(page.getByRole('group', {name: 'Daily Standard'})).toBeVisible();
});
