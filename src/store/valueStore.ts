import {createStore, type StoreApi} from 'zustand/vanilla';
import type {UserStorage} from '../services/storage/userStorage';

const VALUE_PREFIX = 'values/';

/** Small values that stay on this phone: drafts, dismissed cards and the like. */
export interface ValueState {
  values: Record<string, unknown>;
  /** Shows `value` at once, then stores it. `undefined` removes it. Rejects when storage fails. */
  setValue(name: string, value: unknown): Promise<void>;
}

export type ValueStore = StoreApi<ValueState>;

export async function openValueStore(storage: UserStorage): Promise<ValueStore> {
  const storedValues = await storage.readAll(VALUE_PREFIX);
  return createStore<ValueState>(set => ({
    values: storedValues,
    setValue(name, value) {
      set(state => ({values: {...state.values, [name]: value}}));
      const key = VALUE_PREFIX + name;
      return value === undefined ? storage.remove(key) : storage.write({[key]: value});
    },
  }));
}
