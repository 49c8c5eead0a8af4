import { Observable } from '@/services/Observable';
import type { TicketScope } from '@/types/models';

import { KeyValueStore } from './KeyValueStore';
import type { LocalDatabase } from './LocalDatabase';

export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  dataSaver: boolean;
  listScope: TicketScope;
  hasAnsweredNotificationPrompt: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'dark',
  dataSaver: false,
  listScope: 'reported',
  hasAnsweredNotificationPrompt: false,
};

const KEY = 'preferences';

/** Holds the settings of the phone, which apply whoever is signed in. */
export class PreferenceStore {
  readonly preferences = new Observable(DEFAULT_PREFERENCES);
  private readonly store: KeyValueStore;

  constructor(database: LocalDatabase) {
    this.store = new KeyValueStore(database, 'device');
  }

  async load(): Promise<void> {
    const storedPreferences = await this.store.read<Partial<Preferences>>(KEY);
    this.preferences.setValue({ ...DEFAULT_PREFERENCES, ...storedPreferences });
  }

  update(change: Partial<Preferences>): Promise<void> {
    this.preferences.setValue({ ...this.preferences.getValue(), ...change });
    return this.store.write(KEY, this.preferences.getValue());
  }
}
