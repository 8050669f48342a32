import { discardDrafts } from './drafts';
import { erasePreferences, loadPreferences } from './preferences';
import { eraseTests, loadTests } from './savedTests';
import { enqueue, type Outcome } from './storage';

/** Never rejects: what cannot be read stays as it was, and Home says so. */
export async function loadAllData(): Promise<void> {
  await Promise.all([loadPreferences(), loadTests()]);
}

export function eraseAllData(): Promise<Outcome> {
  return enqueue(async (device) => {
    await eraseTests(device);
    await erasePreferences(device);
    discardDrafts();
  });
}
