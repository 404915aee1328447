import {createContext, type ReactElement, type ReactNode} from 'react';
import {isAccessReadOnly} from '../../domain/access';
import {useRequiredContext} from '../session/useRequiredContext';
import {useEntitlement, useServerTime} from './useEntitlement';

const ReadOnlyContext = createContext<boolean | null>(null);

/** Follows the entitlement and the clock in one place, so that gates re-render only on a change. */
export function AccessProvider({children}: {children: ReactNode}): ReactElement {
  const isReadOnly = isAccessReadOnly(useEntitlement().data, useServerTime());
  return <ReadOnlyContext value={isReadOnly}>{children}</ReadOnlyContext>;
}

export function useIsReadOnly(): boolean {
  return useRequiredContext(ReadOnlyContext, 'ReadOnlyContext');
}
