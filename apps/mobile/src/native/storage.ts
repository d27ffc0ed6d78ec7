import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './ports';

export const storage: KeyValueStorage = createAsyncStorage('private-group-chat');
