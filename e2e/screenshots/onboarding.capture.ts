import {revokeSession} from '../../src/services/api/auth';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {requestCode} from '../support/signIn';
import {createAthlete, signInUser} from '../support/users';

test('sign-in', async ({openApp}) => {
  const page = await openApp();
  await expect(page.getByRole('heading', {name: 'Fivefold'})).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await requestCode(page, 'maximiliana.featherstonehaugh.junior@students.example.com');
  await page.getByRole('textbox', {name: 'Sign-in code'}).fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-wrong-code');
});

test('expired session', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await revokeSession(athlete.client);
  const page = await openApp(athlete);
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'auth-expired');
});

test('athlete onboarding', async ({server, openApp}) => {
  const page = await openApp(await signInUser(server));
  const captureAndContinue = async (name: string) => {
    await captureScreen(page, `onboarding-${name}`);
    await page.getByRole('button', {name: 'Continue'}).click();
  };
  await expect(page.getByRole('heading', {name: 'Who’s joining?'})).toBeVisible();
  await captureScreen(page, 'onboarding-role');

  await page.getByRole('button', {name: /^Athlete/}).click();
  await page.getByRole('textbox', {name: 'Your name'}).fill('Maximiliana Featherstonehaugh');
  await captureAndContinue('name');
  await page.getByRole('textbox', {name: 'Birth year'}).fill('2014');
  await page.getByRole('radio', {name: 'Not yet'}).click();
  await captureAndContinue('birth-year');
  await page.getByRole('radio', {name: 'Soccer'}).click();
  await captureAndContinue('sport');
  await page.getByRole('radio', {name: /^Rookie/}).click();
  await captureAndContinue('level');
  await captureAndContinue('reminders');
  await captureScreen(page, 'onboarding-permission');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Not now'}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'onboarding-offline');
});

test('adult onboarding', async ({server, openApp}) => {
  const page = await openApp(await signInUser(server));
  await page.getByRole('button', {name: /^Parent/}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await captureScreen(page, 'onboarding-adult-name');

  await page.getByRole('textbox', {name: 'Your name'}).fill('Dana R');
  await page.getByRole('button', {name: 'Continue'}).click();
  await captureScreen(page, 'onboarding-adult-permission');
});
