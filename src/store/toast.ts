import { create } from 'zustand';
import type { Outcome } from './storage';

export type Offer = { title: string; accept: () => void };

export type ToastMessage = { id: number; text: string; isError?: boolean; offer?: Offer };

type Toasts = {
  message: ToastMessage | null;
  /** Why the test on screen is not saved. It shows whenever no other message does. */
  failedSave: ToastMessage | null;
};

const NEWS_MS = 4000;
/** For a message that asks something of the reader. */
const LONG_MS = 8000;

export const useToast = create<Toasts>(() => ({ message: null, failedSave: null }));

let lastId = 0;

export function showToast(
  text: string,
  extras: Pick<ToastMessage, 'isError' | 'offer'> = {}
): void {
  useToast.setState({ message: { id: (lastId += 1), text, ...extras } });
}

export function hideToastIf(isOutdated: (message: ToastMessage) => unknown): void {
  const { message } = useToast.getState();
  if (message && isOutdated(message)) useToast.setState({ message: null });
}

export function readingTime({ isError, offer }: ToastMessage): number {
  return isError || offer ? LONG_MS : NEWS_MS;
}

const FAILURES: Record<Exclude<Outcome, 'done'>, string> = {
  failed: "Couldn't save, try again",
  deviceFull: "Couldn't save, try again. This device's storage is full.",
  blocked: "Couldn't save, try again. This browser blocks storage: allow site data.",
  full: "Couldn't save: storage for tests is full. Delete some old tests first.",
  gone: "Couldn't save: this test has been deleted.",
  changed: "Couldn't save: this test was changed in another tab. Close it and edit it again."
};

/** Trying again cannot bring back a test that another tab deleted or changed. */
function failure(outcome: Exclude<Outcome, 'done'>, retry?: Offer): ToastMessage {
  const offer = outcome === 'gone' || outcome === 'changed' ? undefined : retry;
  return { id: (lastId += 1), text: FAILURES[outcome], isError: true, offer };
}

/** Says why a write did not happen. One that did takes back any such message. */
export function reportWrite(outcome: Outcome, retry?: Offer): void {
  if (outcome === 'done') hideToastIf(({ isError }) => isError);
  else useToast.setState({ message: failure(outcome, retry) });
}

/** As `reportWrite`, for the test on screen: only saving it, or leaving, takes the message back. */
export function reportSave(outcome: Outcome, retry?: Offer): void {
  const failedSave = outcome === 'done' ? null : failure(outcome, retry);
  useToast.setState({ message: null, failedSave });
}

/** For when the Calculator closes. */
export function hideDraftToasts(): void {
  hideToastIf(({ offer }) => offer);
  useToast.setState({ failedSave: null });
}

export function reportDeletion(outcome: Outcome | 'partly', doneText: string): void {
  if (outcome === 'done') showToast(doneText);
  else if (outcome === 'partly')
    showToast('Your tests were deleted, but not all goals and settings. Try again.', {
      isError: true
    });
  else showToast("Couldn't delete, try again", { isError: true });
}
