import {createContext, useEffect, useMemo, useState} from 'react';
import type {KeyValueStorage} from '../../services/interfaces';
import type {Appearance} from '../../theme/ThemeProvider';
import {useRequiredContext} from '../session/useRequiredContext';

// Appearance belongs to the phone, not to an account: it also applies while nobody is signed in.
const APPEARANCE_KEY = 'appearance';

interface AppearanceSetting {
  appearance: Appearance;
  /** Applies `appearance` at once, and rejects when it cannot be stored. */
  setAppearance(appearance: Appearance): Promise<void>;
}

export const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Returns the value of AppearanceContext. */
export function useStoredAppearance(storage: KeyValueStorage): AppearanceSetting {
  const [appearance, setCurrentAppearance] = useState<Appearance>('system');
  useEffect(() => {
    storage
      .getItem(APPEARANCE_KEY)
      .then(stored => setCurrentAppearance((stored ?? 'system') as Appearance), console.warn);
  }, [storage]);

  return useMemo(
    () => ({
      appearance,
      setAppearance(newAppearance) {
        setCurrentAppearance(newAppearance);
        return storage.setItem(APPEARANCE_KEY, newAppearance);
      },
    }),
    [appearance, storage],
  );
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}
