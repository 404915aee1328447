import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useCallback, useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {Session} from '../../models/account';
import {openSessionStore, type SessionStore} from '../../store/sessionStore';
import {sendRevocations} from '../../sync/revocation';
import {openUserScope} from '../../sync/userScope';
import {AccountContext} from '../account/useAccount';
import {AccessProvider} from '../billing/AccessProvider';
import {ClockProvider} from '../clock/ClockProvider';
import {useOnForeground} from './useOnForeground';
import {useOpenedResource} from './useOpenedResource';
import {useServices} from './useServices';
import {SessionStoreContext, useSessionStore} from './useSessionStore';
import {UserScopeContext} from './useUserScope';

interface Props {
  children: ReactNode;
}

function UserProvider({session, children}: Props & {session: Session}): ReactElement | null {
  const services = useServices();
  const sessionStore = useSessionStore();
  // The scope depends only on the token and user id, which are fixed for this component's lifetime.
  const [initialSession] = useState(session);
  const scope = useOpenedResource(
    useCallback(
      signal => openUserScope(services, sessionStore, initialSession, signal),
      [services, sessionStore, initialSession],
    ),
  );
  useOnForeground(useCallback(() => scope?.connection.refresh(), [scope]));

  return (
    scope && (
      <UserScopeContext value={scope}>
        <AccountContext value={session.account}>
          <QueryClientProvider client={scope.queryClient}>
            <ClockProvider>
              <AccessProvider>{children}</AccessProvider>
            </ClockProvider>
          </QueryClientProvider>
        </AccountContext>
      </UserScopeContext>
    )
  );
}

function SessionSwitch({store, children}: Props & {store: SessionStore}): ReactElement {
  const session = useStore(store, state => state.session);
  return (
    <SessionStoreContext value={store}>
      {session ? (
        <UserProvider key={session.token} session={session}>
          {children}
        </UserProvider>
      ) : (
        children
      )}
    </SessionStoreContext>
  );
}

/** Restores the session and mounts `children` afresh for each user, and for nobody signed in. */
export function SessionProvider({children}: Props): ReactElement | null {
  const services = useServices();
  const store = useOpenedResource(useCallback(() => openSessionStore(services), [services]));

  useEffect(
    () =>
      services.network.subscribe(hasNetwork => {
        if (hasNetwork) {
          sendRevocations(services).catch(console.warn);
        }
      }),
    [services],
  );

  return store && <SessionSwitch store={store}>{children}</SessionSwitch>;
}
