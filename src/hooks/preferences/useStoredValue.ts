import {useCallback} from 'react';
import {useStore} from 'zustand';
import {showStorageErrorToast} from '../errors/showErrorToast';
import {useUserScope} from '../session/useUserScope';

/**
 * Works like `useState` for a small JSON value that survives a restart, on this phone and for this
 * user only. Setting `undefined` removes it. The value is stored in the clear.
 */
export function useStoredValue<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const {valueStore} = useUserScope();
  const storedValue = useStore(valueStore, state => state.values[name] as Value | undefined);
  const setStoredValue = useCallback(
    (value: Value | undefined) => {
      valueStore.getState().setValue(name, value).catch(showStorageErrorToast);
    },
    [valueStore, name],
  );
  return [storedValue, setStoredValue];
}
