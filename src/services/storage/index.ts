export { database as storageDevice, type StorageDevice } from './database';
