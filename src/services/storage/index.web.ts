import { database, DATABASE_NAME, type StorageDevice } from './database';

// Browser tabs share one database. A tab that another has written past reloads,
// or its next save would replace the other's logs with its own older copy.
const otherTabs = new BroadcastChannel(DATABASE_NAME);
otherTabs.onmessage = () => location.reload();

const tellOtherTabs = () => otherTabs.postMessage('written');

export const storageDevice: StorageDevice = {
  getAllKeys: () => database.getAllKeys(),
  getMany: keys => database.getMany(keys),
  setItem: (key, value) => database.setItem(key, value).then(tellOtherTabs),
  clear: () => database.clear().then(tellOtherTabs),
};
