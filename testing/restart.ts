import { discardDrafts } from '../src/store/drafts';
import { lastLook } from '../src/store/lastLook';
import { usePreferences } from '../src/store/preferences';
import { useSavedTests } from '../src/store/savedTests';
import { useToast } from '../src/store/toast';
import storage from './memoryStorage';

/** Forgets all that is held in memory, as closing the app does. */
export function restart() {
  discardDrafts();
  for (const store of [useSavedTests, usePreferences, useToast, lastLook])
    store.setState(store.getInitialState());
}

/** A new device that holds only these values. All but text is stored as JSON. */
export function install(values = {}) {
  const asText = ([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)];
  Object.assign(storage, {
    values: new Map(Object.entries(values).map(asText)),
    readFaults: [],
    writeFaults: []
  });
  restart();
}
