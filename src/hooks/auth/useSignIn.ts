import {useStore} from 'zustand';
import {requestSignInCode, verifyChildSignInCode, verifySignInCode} from '../../services/api/auth';
import {createApiClient} from '../../services/api/client';
import {useServices} from '../session/useServices';
import {useSessionStore} from '../session/useSessionStore';

interface SignIn {
  /** True when the server, not the user, ended the last session. */
  hasSessionExpired: boolean;
  requestCode(email: string): Promise<void>;
  /** Starts the session, which replaces the signed-out screens. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Starts a child's session with the code that their parent made. */
  verifyChildCode(code: string): Promise<void>;
}

export function useSignIn(): SignIn {
  const {apiUrl, deviceName} = useServices();
  const sessionStore = useSessionStore();
  return {
    hasSessionExpired: useStore(sessionStore, state => state.hasExpired),
    requestCode: email => requestSignInCode(createApiClient({apiUrl}), email),
    async verifyCode(email, code) {
      const session = await verifySignInCode(createApiClient({apiUrl}), {email, code, deviceName});
      await sessionStore.getState().start(session);
    },
    async verifyChildCode(code) {
      const session = await verifyChildSignInCode(createApiClient({apiUrl}), {code, deviceName});
      await sessionStore.getState().start(session);
    },
  };
}
