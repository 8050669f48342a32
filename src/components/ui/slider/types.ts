import type { Live } from '../useLive';

export type SliderProps = {
  name: string;
  /** Undefined while nothing is entered. */
  live: Live<number | undefined>;
  isMuted: boolean;
  max: number;
  /** The value as a screen reader says it. */
  inWords: (value: number) => string;
  testID: string;
  /** Called on every step, and when a gesture ends on the value that the slider already had. */
  onChange: (value: number | undefined) => void;
};
