export class FakeStorage {
  /** Reading one of these keys rejects. */
  unreadableKeys = new Set();
  /** The number of writes that succeed before all others reject. */
  remainingWriteCount = Infinity;
  /** The keys of each successful `setMany` call. */
  writtenKeys = [];

  constructor(values = {}) {
    this.values = new Map(Object.entries(values));
  }

  async getMany(keys) {
    if (keys.some(key => this.unreadableKeys.has(key))) {
      throw new Error(`Read of ${keys} failed`);
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries) {
    this.countWrite();
    this.writtenKeys.push(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys) {
    this.countWrite();
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  countWrite() {
    if (this.remainingWriteCount === 0) {
      throw new Error('Write failed');
    }
    this.remainingWriteCount--;
  }
}
