import {queueRevocation, sendRevocations} from '../../sync/revocation';
import {useServices} from './useServices';
import {useSessionStore} from './useSessionStore';

/** Returns a function that signs out at once, online or not, and keeps the user's local data. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const sessionStore = useSessionStore();

  return async () => {
    const {session, end} = sessionStore.getState();
    if (session) {
      await queueRevocation(services, session.token);
      await end();
      sendRevocations(services).catch(console.warn);
    }
  };
}
