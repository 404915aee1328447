import {queueRevocation, revokeToken, sendRevocations} from '../../sync/revocation';
import {useServices} from './useServices';
import {useSessionStore} from './useSessionStore';

/** Returns a function that signs out at once, online or not, and keeps the user's local data. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const sessionStore = useSessionStore();

  return async () => {
    const {session, end} = sessionStore.getState();
    if (session) {
      // A failing keystore must not keep the user signed in. The token then gets one attempt.
      await queueRevocation(services, session.token).catch(() => {
        void revokeToken(services, session.token);
      });
      await end();
      sendRevocations(services).catch(console.warn);
    }
  };
}
