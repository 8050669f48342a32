import { discardDrafts } from './drafts';
import { erasePreferences, loadPreferences } from './preferences';
import { eraseTests, loadTests } from './savedTests';
import { enqueue, type Outcome } from './storage';

/** Never rejects: what cannot be read stays as it was, and the screens say so. */
export async function loadAllData(): Promise<void> {
  await Promise.all([loadPreferences(), loadTests()]);
}

/** `partly`: the tests are gone, but not the goals and settings. */
export async function eraseAllData(): Promise<Outcome | 'partly'> {
  let areTestsGone = false;
  const outcome = await enqueue(async (device) => {
    await eraseTests(device);
    areTestsGone = true;
    discardDrafts();
    await erasePreferences(device);
  });
  return outcome !== 'done' && areTestsGone ? 'partly' : outcome;
}
