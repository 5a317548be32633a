const LARGEST_ROW = 2_000_000;

/** A phone's storage, with a switch for each way that it can fail. */
export function faultyStorage(initialRows = {}) {
  async function read(answer) {
    if (device.readDelayMs) {
      await new Promise(resolve => setTimeout(resolve, device.readDelayMs));
    }
    if (device.readsFail) {
      throw new Error('Read failed');
    }
    return answer();
  }

  async function write(key, text, apply) {
    await null;
    if (device.writesUntilDeath-- <= 0) {
      return new Promise(() => {});
    }
    if (device.full || Buffer.byteLength(text) > LARGEST_ROW) {
      throw new Error('Write failed');
    }
    apply();
    device.writes.push({ key, text });
  }

  const device = {
    rows: { ...initialRows },
    writes: [],
    readDelayMs: 0,
    readsFail: false,
    full: false,
    /** After this many more writes, nothing reaches the disk or returns. */
    writesUntilDeath: Infinity,

    getAllKeys: () => read(() => Object.keys(device.rows).sort()),
    getMany: keys =>
      keys.length > 999
        ? Promise.reject(new Error('Too many SQL variables'))
        : read(() =>
            Object.fromEntries(keys.map(key => [key, device.rows[key]])),
          ),
    setItem: (key, text) => write(key, text, () => (device.rows[key] = text)),
    clear: () => write('*', '', () => (device.rows = {})),
  };
  return device;
}
