/** A phone's AsyncStorage, which can fill up, and lose power between two writes. */
export class Disk {
  readonly values = new Map<string, string>();
  /** In characters. */
  capacity = Infinity;
  writesBeforeCrash = Infinity;

  readonly storage = {
    getItem: async (key: string) => this.values.get(key) ?? null,
    getAllKeys: async () => [...this.values.keys()],
    setItem: (key: string, value: string) =>
      this.write(() => {
        const growth = value.length - (this.values.get(key)?.length ?? 0);
        if (growth > 0 && this.used + growth > this.capacity) {
          throw new Error('database or disk is full');
        }
        this.values.set(key, value);
      }),
    multiRemove: (keys: string[]) =>
      this.write(() => keys.forEach((key) => this.values.delete(key))),
  };

  get used() {
    return [...this.values.values()].reduce(
      (sum, { length }) => sum + length,
      0,
    );
  }

  private async write(change: () => void) {
    if (this.writesBeforeCrash-- <= 0) await new Promise(() => undefined);
    change();
  }
}
