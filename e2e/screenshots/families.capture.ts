import {createChildInvite} from '../../src/services/api/families';
import {createInvite, redeemInvite} from '../../src/services/api/links';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {addChild, enterInviteCode} from '../support/families';
import {expect, test} from '../support/fixtures';
import {createAdult, createAthlete} from '../support/users';

test('adding a child and consenting', async ({server, openApp}) => {
  const child = await createAthlete(server, {birthYear: 2016});
  const page = await openApp(await createAdult(server));
  await clickButton(page, /^Add a child/);
  await captureScreen(page, 'families-add-name');
  await clickButton(page, 'Back');
  await enterInviteCode(page, (await createInvite(child.client)).code);
  await expect(page.getByText('What Fivefold stores')).toBeVisible();
  await captureScreen(page, 'families-consent');
});

test('signing in a child', async ({server, openApp}) => {
  const parent = await createAdult(server);
  await addChild(parent);
  const parentPage = await openApp(parent);
  await clickButton(parentPage, 'Settings');
  await clickButton(parentPage, /^Nina’s account/);
  await clickButton(parentPage, /^Sign in a phone/);
  await clickButton(parentPage, 'Make a sign-in code');
  const code = await parentPage.getByTestId('child-code').innerText();
  await captureScreen(parentPage, 'families-code');

  const childPage = await openApp();
  await clickButton(childPage, 'I have a code from my parent');
  await captureScreen(childPage, 'families-child-sign-in');
  await childPage.getByRole('textbox', {name: 'Code from your parent'}).fill(code);
  await expect(childPage.getByText('Hi, Nina!')).toBeVisible();
  await captureScreen(childPage, 'families-child-setup');
  await clickButton(childPage, 'Set up my phone');
  await clickButton(childPage, 'Settings');
  await clickButton(childPage, 'Signed-in phones');
  await captureScreen(childPage, 'families-phones');

  await captureScreen(parentPage, 'families-code-used');
  await clickButton(parentPage, 'Done');
  await captureScreen(parentPage, 'families-account');
});

test('managing a child with a long name', async ({server, openApp}) => {
  const parent = await createAdult(server);
  const coach = await createAdult(server, {displayName: 'Coach Montgomery-Diaz', role: 'coach'});
  const {athleteId} = await addChild(parent, {
    displayName: 'Anastasia-Guadalupe Oyelaran',
    birthYear: 2014,
  });
  const {code} = await createChildInvite(parent.client, athleteId);
  await redeemInvite(coach.client, {code});
  const page = await openApp(parent);
  await clickButton(page, /^Anastasia/);
  await expect(page.getByText('Other adults')).toBeVisible();
  await captureScreen(page, 'families-detail');
  await clickButton(page, /^Born in 2014/);
  await captureScreen(page, 'families-age');
  await clickButton(page, 'Back');
  await clickButton(page, 'Unlink athlete');
  await captureScreen(page, 'families-dependent');
  await clickButton(page, /^Hand to another parent/);
  await clickButton(page, 'Invite another parent');
  await captureScreen(page, 'families-hand-over');
  await clickButton(page, 'Back');
  await clickButton(page, /^Add their email/);
  await captureScreen(page, 'families-email');
});
