export type SliderProps = {
  name: string;
  value: number;
  max: number;
  /** The value as a screen reader says it. */
  inWords: string;
  testID: string;
  /** Called on every step, and when a gesture ends on the value that the slider already had. */
  onChange: (value: number) => void;
};
