import * as v from 'valibot';
import type { Appearance } from '../theme';
import { Store } from '../utils/Store';
import type { RecordFormat } from './storage/recordFormat';
import type { RecordStorage } from './storage/RecordStorage';

const APPEARANCE_KEY = 'appearance';
const APPEARANCE_FORMAT: RecordFormat<Appearance> = {
  version: 1,
  schema: v.picklist(['system', 'dark', 'light']),
};

export class AppearanceStore extends Store<Appearance> {
  constructor(private readonly storage: RecordStorage) {
    super('system');
  }

  async restoreAppearance(): Promise<void> {
    this.setState(
      (await this.storage.readRecord(APPEARANCE_KEY, APPEARANCE_FORMAT)) ??
        'system',
    );
  }

  setAppearance(appearance: Appearance): Promise<void> {
    this.setState(appearance);
    return this.storage.writeRecord(
      APPEARANCE_KEY,
      APPEARANCE_FORMAT,
      appearance,
    );
  }
}
