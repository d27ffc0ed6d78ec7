import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './ports';

/** SQLite on a phone and IndexedDB in a browser. */
export const storage: KeyValueStorage = createAsyncStorage('private-group-chat');
