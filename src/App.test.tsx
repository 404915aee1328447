import {screen, userEvent} from '@testing-library/react-native';
import {createTestServices} from '../test/createTestServices';
import {renderApp} from '../test/renderApp';

it('opens on Today for a signed-in athlete while offline', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
});

it('offers to reopen the app when storage cannot be read', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  const getItem = jest.spyOn(services.storage, 'getItem');
  getItem.mockImplementation(async key => (key === 'account' ? 'not JSON' : null));
  await renderApp({account: null, services});
  getItem.mockRestore();

  await userEvent.press(screen.getByRole('button', {name: 'Reopen Fivefold'}));

  expect(screen.queryByRole('button', {name: 'Reopen Fivefold'})).toBeNull();
});
