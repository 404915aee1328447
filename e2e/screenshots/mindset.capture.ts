import {setServerClock} from '../../dev/devApi';
import {generateJournalSecret} from '../../src/services/journal/cipher';
import {createCheckIn} from '../../test/factories';
import {createEntryChange} from '../../test/journalEntries';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createAthlete, seedRecords} from '../support/users';

test('mindset', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await seedRecords(
    athlete,
    ['2027-01-12', '2027-01-13', '2027-01-14'].map(date => ({
      type: 'checkIns',
      id: date,
      data: createCheckIn({date, emotional: 2}),
    })),
  );
  const page = await openApp(athlete);
  await expect(page.getByText('Heavy few days?')).toBeVisible();
  await captureScreen(page, 'mindset-support-card');

  await page.getByRole('tab', {name: 'Mindset'}).click();
  await clickButton(page, 'Start breathing');
  await captureScreen(page, 'mindset-breathing');
  await page.clock.setSystemTime(Date.now() + 180_000);
  await expect(page.getByText('Steady.')).toBeVisible();
  await captureScreen(page, 'mindset-breathing-done');
  await clickButton(page, 'Done');
  await captureScreen(page, 'mindset-home');

  await page.getByRole('radio', {name: 'Setbacks'}).click();
  await clickButton(page, /^After hard words/);
  await clickButton(page, 'Pause');
  for (let skipCount = 0; skipCount < 5; skipCount++) {
    await clickButton(page, 'Skip step');
  }
  await captureScreen(page, 'mindset-session');
  await clickButton(page, 'Skip step');
  await captureScreen(page, 'mindset-session-done');
  await clickButton(page, 'Done');

  await clickButton(page, /^Need to talk/);
  await captureScreen(page, 'mindset-support');
});

test('journal', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const secret = athlete.journalSecret!;
  const page = await openApp(athlete);
  await page.getByRole('tab', {name: 'Mindset'}).click();
  await clickButton(page, /^Journal/);
  await expect(page.getByText('Your first page is waiting')).toBeVisible();
  await captureScreen(page, 'journal-empty');

  await clickButton(page, 'New Daily Download');
  await page
    .getByRole('textbox', {name: /^Your entry/})
    .fill('Rough first half. I kept rushing and got in my own head about it.\n\n'.repeat(3));
  await captureScreen(page, 'journal-editor');
  await clickButton(page, 'Save entry');

  await seedRecords(athlete, [
    createEntryChange(secret, 'Pancakes after the early session.', {type: 'gratitude'}),
    createEntryChange(secret, 'Aaaa'.repeat(80), {date: '2027-01-14'}),
    createEntryChange(generateJournalSecret(), 'Earlier key', {date: '2026-12-30'}),
  ]);
  await expect(page.getByText('Locked entry')).toBeVisible();
  await captureScreen(page, 'journal-list');
  await clickButton(page, /Rough first half/);
  await captureScreen(page, 'journal-entry');
  await clickButton(page, 'Back');
  await clickButton(page, 'Show my code');
  await captureScreen(page, 'journal-recovery-code');
});

test('locked journal without an entitlement', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await setServerClock(server.client, '2027-01-25T17:00:00.000Z');
  const page = await openApp({...athlete, journalSecret: undefined});
  await page.getByRole('tab', {name: 'Mindset'}).click();
  await captureScreen(page, 'mindset-read-only');
  await clickButton(page, /^Journal/);
  await captureScreen(page, 'journal-locked');
  await clickButton(page, 'Enter recovery code');
  await page.getByRole('textbox', {name: 'Recovery code'}).fill('Y7Z-F07-AYX-N51');
  await clickButton(page, 'Unlock');
  await captureScreen(page, 'journal-unlock');
});
