import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

/** Text rows by key. Each call happens whole or not at all. */
export type StorageDevice = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setItem' | 'clear'
>;

export const DATABASE_NAME = 'dog-training-toolkit';

export const database: StorageDevice = createAsyncStorage(DATABASE_NAME);
