import { createStore } from 'zustand';
import type { Look } from '../lib/history/lastExam';

/** The exam that Progress last showed. It lasts while the app runs. */
export const lastLook = createStore<{ look?: Look }>(() => ({ look: undefined }));
