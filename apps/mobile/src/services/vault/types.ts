/** Keeps a secret on this device. */
export interface Vault {
  read: (key: string) => Promise<string | null>;
  write: (key: string, secret: string) => Promise<void>;
  erase: (key: string) => Promise<void>;
}
