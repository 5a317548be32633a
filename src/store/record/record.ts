import { v4 as uuid } from 'uuid';
import type { StorageDevice } from '../../services/storage';
import { decodeRows, encodeRow, rowsOf, type Stored } from './rows';

const SET_ASIDE = 'damaged/';

/** Older Android phones refuse a query for more than 999 keys. */
const KEYS_PER_READ = 500;

/** `deletions` counts this launch's delete-alls. It is not stored. */
export type Snapshot = Stored & { deletions: number };

async function readRows(device: StorageDevice) {
  const keys = (await device.getAllKeys()).filter(
    key => !key.startsWith(SET_ASIDE),
  );
  const rows = new Map<string, string>();
  for (let first = 0; first < keys.length; first += KEYS_PER_READ) {
    const batch = await device.getMany(
      keys.slice(first, first + KEYS_PER_READ),
    );
    Object.entries(batch).forEach(([key, text]) => rows.set(key, text ?? ''));
  }
  return rows;
}

/**
 * Reads the owner's record. Only a whole, successful read yields a way to
 * save, so a failed one can never be followed by an overwrite.
 */
export async function openRecord(device: StorageDevice) {
  const rows = await readRows(device);
  const { stored, damaged } = decodeRows(rows);

  const onDevice = rowsOf(stored);
  const toSetAside = new Map<string, string>();
  for (const key of damaged) {
    toSetAside.set(`${SET_ASIDE}${key}/${uuid()}`, rows.get(key)!);
    onDevice.delete(key);
  }
  rows.clear();

  let wanted: Snapshot = { ...stored, deletions: 0 };
  let deletionsDone = 0;
  let queue = Promise.resolve();

  async function catchUp() {
    const snapshot = wanted;
    if (snapshot.deletions !== deletionsDone) {
      await device.clear();
      deletionsDone = snapshot.deletions;
      onDevice.clear();
      toSetAside.clear();
    }
    // Damaged bytes are safe under their own key before their row is mended.
    for (const [key, text] of toSetAside) {
      await device.setItem(key, text);
      toSetAside.delete(key);
    }
    for (const [key, data] of rowsOf(snapshot)) {
      if (onDevice.get(key) !== data) {
        onDevice.delete(key);
        await device.setItem(key, encodeRow(data));
        onDevice.set(key, data);
      }
    }
  }

  return {
    stored,
    foundDamage: damaged.length > 0,
    /** Writes the rows that differ. What fails is written by the next call. */
    save(snapshot = wanted) {
      wanted = snapshot;
      return (queue = queue.then(catchUp, catchUp));
    },
  };
}
