import {createContext, useContext} from 'react';
import type {ConfirmOptions} from './ConfirmSheet';

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks in a sheet, and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside OverlayProvider.');
  }
  return confirm;
}
