import { create } from 'zustand';

type ToastPlace = {
  /** The height of the pinned footer that the toast floats above. */
  floor?: number;
  /** How far above that the last toast reached. A new object for each toast. */
  reach?: { height: number };
};

export const useToastPlace = create<ToastPlace>(() => ({}));
