/** Text by key, kept across restarts. */
export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  /** Every entry whose key starts with the prefix. */
  readAll(prefix: string): Promise<[key: string, value: string][]>;
  keys(prefix: string): Promise<string[]>;
  /** Null deletes. */
  write(entries: [key: string, value: string | null][]): Promise<void>;
  /** One piece of work at a time per name, across a browser's tabs too. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
}
