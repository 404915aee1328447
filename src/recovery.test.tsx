import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {saveCheckIn} from '../test/checkInActions';
import {createTestServices} from '../test/createTestServices';
import {createAccount, TODAY} from '../test/factories';
import {createSyncRoutes} from '../test/fakeSyncRoutes';
import {renderApp} from '../test/renderApp';
import {pressButton} from '../test/userActions';

jest.mock('./screens/goals/GoalsScreen', () => ({
  GoalsScreen() {
    throw new Error('The screen failed to render.');
  },
}));

it('offers recovery when a screen throws, and then uploads the queued write', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {api} = await renderApp();
  await saveCheckIn(4);
  await pressButton('Done');

  await userEvent.press(screen.getByRole('tab', {name: 'Goals'}));
  await screen.findByText('Let’s reset and go again');
  const serverRoutes = createSyncRoutes();
  const uploadCheckIns = jest.fn(serverRoutes['PUT /records/checkIns']);
  api.routes = {
    ...serverRoutes,
    'GET /account': () => createAccount(),
    'PUT /records/checkIns': uploadCheckIns,
  };
  await pressButton('Reopen Fivefold');

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
  await waitFor(() => expect(uploadCheckIns).toHaveBeenCalled());
  expect(uploadCheckIns.mock.calls[0]?.[0].body.records).toMatchObject([
    {id: TODAY, data: {physical: 4}},
  ]);
});

it('opens on Welcome when the keystore cannot be read at start', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createTestServices();
  jest.spyOn(services.keystore, 'getSecret').mockRejectedValue(new Error('Decryption failed.'));

  await renderApp({services});

  expect(screen.getByRole('button', {name: 'Send my code'})).toBeOnTheScreen();
});

it('signs out and revokes the session although the keystore cannot be written', async () => {
  const signOut = jest.fn();
  const {services} = await renderApp({routes: {'POST /auth/sign-out': signOut}});
  jest.spyOn(services.keystore, 'setSecret').mockRejectedValue(new Error('Encryption failed.'));

  await pressButton('Settings');
  await pressButton('Sign out');
  await userEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).pop()!);

  expect(await screen.findByRole('button', {name: 'Send my code'})).toBeOnTheScreen();
  expect(signOut).toHaveBeenCalledTimes(1);
});
