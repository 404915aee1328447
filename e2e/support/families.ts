import type {Page} from '@playwright/test';
import type {Family, NewChild} from '../../src/models/families';
import {createChild} from '../../src/services/api/families';
import {clickButton} from './actions';
import type {TestUser} from './users';

/** Adds a nine-year-old Rookie who has no email address. */
export function addChild(parent: TestUser, overrides: Partial<NewChild> = {}): Promise<Family> {
  return createChild(parent.client, {
    displayName: 'Nina',
    birthYear: 2018,
    sport: 'Swimming',
    level: 'rookie',
    morningReminder: '07:00',
    nightReminder: '19:30',
    timezone: 'America/New_York',
    consent: true,
    ...overrides,
  });
}

export async function enterChildCode(page: Page, code: string): Promise<void> {
  await clickButton(page, 'I have a code from my parent');
  await page.getByRole('textbox', {name: 'Code from your parent'}).fill(code);
}

export async function enterInviteCode(page: Page, code: string): Promise<void> {
  await clickButton(page, /^Enter an invite code/);
  await page.getByRole('textbox', {name: 'Invite code'}).fill(code);
}
