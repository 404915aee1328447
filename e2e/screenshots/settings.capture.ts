import {createClubCode} from '../../dev/devApi';
import {clickButton} from '../support/actions';
import {createExpiredAthlete} from '../support/billing';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createAdult, createAthlete} from '../support/users';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo de la Cruz';

test('the paywall', async ({server, openApp}) => {
  const code = await createClubCode(server.client, 'Riverside Athletic and Aquatics Club');
  const page = await openApp(await createExpiredAthlete(server));
  await clickButton(page, /See plans/);
  await expect(page.getByText('Annual plan')).toBeVisible();
  await captureScreen(page, 'billing-offer');

  await clickButton(page, 'Restore purchase');
  await expect(page.getByText('no active plan')).toBeVisible();
  await captureScreen(page, 'billing-notice');

  await clickButton(page, 'Club member code');
  await page.getByRole('textbox', {name: 'Code'}).fill('WRONG');
  await clickButton(page, 'Use code');
  await expect(page.getByText('That code isn’t valid.')).toBeVisible();
  await captureScreen(page, 'billing-club-code');

  await page.getByRole('textbox', {name: 'Code'}).fill(code);
  await clickButton(page, 'Use code');
  await expect(page.getByText('You’re in.')).toBeVisible();
  await captureScreen(page, 'billing-welcome');
});

test('an athlete’s settings', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server, {displayName: LONG_NAME}), {
    pushPermission: 'denied',
  });
  await clickButton(page, 'Settings');
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await captureScreen(page, 'settings-athlete');

  const rowNames = {
    profile: /^Edit profile/,
    level: /^Level/,
    reminders: /^Reminders/,
    'time-zone': /^Time zone/,
    export: 'Export your data',
    privacy: 'Privacy',
    deletion: 'Delete account',
  };
  for (const [screenName, rowName] of Object.entries(rowNames)) {
    await clickButton(page, rowName);
    await captureScreen(page, `settings-${screenName}`);
    await clickButton(page, 'Back');
  }
});

test('an adult’s settings', async ({server, openApp}) => {
  const page = await openApp(await createAdult(server));
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings-adult');
  await clickButton(page, /^Membership/);
  await captureScreen(page, 'billing-coverage');
});
