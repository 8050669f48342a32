import { create } from 'zustand';
import type { Outcome } from './storage';

type ToastMessage = { id: number; text: string; isError: boolean };

const NEWS_MS = 4000;
const ERROR_MS = 8000;

export const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

let lastId = 0;

export function showToast(
  text: string,
  { isError }: { isError: boolean } = { isError: false }
): void {
  lastId += 1;
  useToast.setState({ message: { id: lastId, text, isError } });
}

/** Hides the message once it has had time to be read. Returns a way to call that off. */
export function hideToastLater({ isError }: ToastMessage): () => void {
  const timer = setTimeout(
    () => useToast.setState({ message: null }),
    isError ? ERROR_MS : NEWS_MS
  );
  return () => clearTimeout(timer);
}

const FAILURES = {
  failed: "Couldn't save, try again",
  full: "Couldn't save: storage for tests is full. Delete some old tests first.",
  gone: "Couldn't save: this test has been deleted.",
  changed: "Couldn't save: this test was changed in another tab. Close it and edit it again."
} as const;

/** Says why a write did not happen, and nothing if it did. */
export function reportFailure(outcome: Outcome): void {
  if (outcome !== 'done') showToast(FAILURES[outcome], { isError: true });
}

export function reportDeletion(outcome: Outcome, doneText: string): void {
  if (outcome === 'done') showToast(doneText);
  else showToast("Couldn't delete, try again", { isError: true });
}
