/** What the phone's slider and the browser's both take. */
export type SliderProps = {
  name: string;
  value: number;
  max: number;
  spokenValue: string;
  testID: string;
  /** Called on every step, and when a gesture ends on the value that the slider already had. */
  onChange: (value: number) => void;
};
