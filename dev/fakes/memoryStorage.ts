import { assertWithinLimits } from '../../src/platform/native/storageLimits';
import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/platform/PlatformServices';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** While true, every write fails as it does on a full disk. */
  isFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    assertWithinLimits(entries);
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.entries.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
  }
}

export class MemorySecureStorage implements SecureStorage {
  constructor(private secret: string | null = null) {}

  async readSecret(): Promise<string | null> {
    return this.secret;
  }

  async writeSecret(secret: string): Promise<void> {
    this.secret = secret;
  }

  async deleteSecret(): Promise<void> {
    this.secret = null;
  }
}
