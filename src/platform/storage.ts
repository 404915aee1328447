import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/interfaces';

/** An SQLite database on both platforms. `setMany` runs in one transaction. */
export const storage: KeyValueStorage = createAsyncStorage('fivefold');
