import type {Page} from '@playwright/test';
import {DEMO_JOURNAL_SECRET, ensureDemoJournal} from '../../dev/demoJournal';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {type DevServer, startDevServer} from '../support/devServer';
import {expect, type OpenApp, test} from '../support/fixtures';
import {getApiPort} from '../support/ports';
import {signInUser} from '../support/users';

let demoServer: DevServer;

// The tests share one server, so they run in one worker.
test.describe.configure({mode: 'default'});

// The demo athletes live in this machine's time zone.
test.use({timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone});

test.beforeAll(async () => {
  const port = getApiPort(test.info().config.workers);
  demoServer = await startDevServer(port, {hasDemoData: true});
});

test.afterAll(() => demoServer.stop());

async function openDemo(openApp: OpenApp, email: string): Promise<Page> {
  const user = await signInUser(demoServer, email);
  const account = await ensureDemoJournal(demoServer.url, user.session);
  const journalSecret = account.profile ? DEMO_JOURNAL_SECRET : undefined;
  const session = {...user.session, account};
  return openApp({...user, session, journalSecret}, {apiUrl: demoServer.url});
}

test('the demo athlete', async ({openApp}) => {
  const page = await openDemo(openApp, 'maya@example.com');
  await expect(page.getByText('Make my bed')).toBeVisible();
  await expect(page.getByText('Bringing your history')).toBeHidden();
  await captureScreen(page, 'today-demo');
  await page.getByRole('tab', {name: 'Goals'}).click();
  await captureScreen(page, 'goals-demo');
});

test('the demo Rookie', async ({openApp}) => {
  const page = await openDemo(openApp, 'leo@example.com');
  await expect(page.getByText('Prayer', {exact: true})).toBeVisible();
  await expect(page.getByText('Bringing your history')).toBeHidden();
  await captureScreen(page, 'today-demo-rookie');
});

test('the demo parent', async ({openApp}) => {
  const page = await openDemo(openApp, 'parent@example.com');
  await expect(page.getByRole('button', {name: /^Maya/})).toBeVisible();
  await captureScreen(page, 'roster-parent');
  await clickButton(page, /^Maya/);
  await expect(page.getByText('Sent notes')).toBeVisible();
  await captureScreen(page, 'athlete-detail');
});

test('the demo coach', async ({openApp}) => {
  const page = await openDemo(openApp, 'coach@example.com');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await captureScreen(page, 'roster-coach');
  await clickButton(page, 'Teams');
  await captureScreen(page, 'teams-list');
  await clickButton(page, /Junior Varsity/);
  await captureScreen(page, 'teams-team');
  await clickButton(page, 'Team note');
  await captureScreen(page, 'teams-note');
  await clickButton(page, 'Close');
  await clickButton(page, 'Team options');
  await captureScreen(page, 'teams-options');
  await clickButton(page, /Close the season/);
  await captureScreen(page, 'teams-close-season');
});
