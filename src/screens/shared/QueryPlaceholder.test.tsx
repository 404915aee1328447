import {screen} from '@testing-library/react-native';
import {createAccount} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

it('keeps the error on screen while a retry is in flight', async () => {
  const {api} = await renderApp({account: createAccount({role: 'coach', profile: null})});
  await screen.findByRole('button', {name: 'Retry'});
  api.routes['GET /athletes'] = () => new Promise(() => {});

  await pressButton('Retry');

  expect(await screen.findByRole('button', {name: 'Retry', busy: true})).toBeOnTheScreen();
});
