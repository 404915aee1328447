import {createTestServices} from '../../test/createTestServices';
import {installFakeApi} from '../../test/fakeApi';
import {queueRevocation, sendRevocations} from './revocation';

it('revokes a token once the server is reachable, and only once', async () => {
  const services = createTestServices();
  const api = installFakeApi();
  await queueRevocation(services, 'token-1');
  await sendRevocations(services);
  const signOut = jest.fn();
  api.routes['POST /auth/sign-out'] = signOut;

  await sendRevocations(services);
  await sendRevocations(services);

  expect(signOut.mock.calls).toMatchObject([[{token: 'token-1'}]]);
});
