import { create } from 'zustand';
import type { Outcome } from './storage';

export type Offer = { title: string; accept: () => void };

type ToastMessage = { id: number; text: string; isError?: boolean; offer?: Offer };

const NEWS_MS = 4000;
/** For a message that asks something of the reader. */
const LONG_MS = 8000;

export const useToast = create<{
  message: ToastMessage | null;
  /** The height of the pinned footer that the toast must clear, if the screen has one. */
  floor?: number;
}>(() => ({ message: null, floor: undefined }));

let lastId = 0;

export function showToast(
  text: string,
  extras: Pick<ToastMessage, 'isError' | 'offer'> = {}
): void {
  lastId += 1;
  useToast.setState({ message: { id: lastId, text, ...extras } });
}

export function hideToastIf(isOutdated: (message: ToastMessage) => unknown): void {
  const { message } = useToast.getState();
  if (message && isOutdated(message)) useToast.setState({ message: null });
}

export function readingTime({ isError, offer }: ToastMessage): number {
  return isError || offer ? LONG_MS : NEWS_MS;
}

const FAILURES = {
  failed: "Couldn't save, try again",
  full: "Couldn't save: storage for tests is full. Delete some old tests first.",
  gone: "Couldn't save: this test has been deleted.",
  changed: "Couldn't save: this test was changed in another tab. Close it and edit it again."
} as const;

/** Says why a write did not happen. One that did takes back any such message. */
export function reportWrite(outcome: Outcome): void {
  if (outcome === 'done') hideToastIf(({ isError }) => isError);
  else showToast(FAILURES[outcome], { isError: true });
}

export function reportDeletion(outcome: Outcome | 'partly', doneText: string): void {
  if (outcome === 'done') showToast(doneText);
  else if (outcome === 'partly')
    showToast('Your tests were deleted, but not all goals and settings. Try again.', {
      isError: true
    });
  else showToast("Couldn't delete, try again", { isError: true });
}
