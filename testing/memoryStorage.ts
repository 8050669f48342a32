/** Stands in for AsyncStorage. */
const memoryStorage = {
  values: new Map(),
  /** One entry per coming read or write: true makes it reject. */
  readFaults: [],
  writeFaults: [],

  async getItem(key) {
    const value = this.values.get(key) ?? null;
    // Takes a turn of the queue, as a real read does, so that unqueued changes would overlap.
    await Promise.resolve();
    if (this.readFaults.shift()) throw new Error('read failed');
    return value;
  },
  async setItem(key, value) {
    if (this.writeFaults.shift()) throw new Error('write failed');
    this.values.set(key, value);
  },
  async removeItem(key) {
    if (this.writeFaults.shift()) throw new Error('write failed');
    this.values.delete(key);
  },

  parsed(key) {
    return JSON.parse(this.values.get(key) ?? 'null');
  }
};

export default memoryStorage;
