import type { ReactNode } from 'react';
import type { StyleProp, TextInput, TextInputProps, TextStyle } from 'react-native';

/**
 * A value that changes on every slider step. Each part in this folder follows one by itself: on a
 * phone by redrawing, and in a browser (`.web`) by writing to its own element, which is faster.
 */
export type Live<Value> = {
  get: () => Value;
  subscribe: (onChange: () => void) => () => void;
};

export type LiveWordsProps = { words: Live<string> };

export type GliderProps = {
  /** How far across the parent the children's centre is, from 0 to 100. */
  percent: Live<number>;
  testID: string;
  children: ReactNode;
};

export type SliderProps = {
  name: string;
  value: Live<number>;
  max: number;
  inWords: (value: number) => string;
  testID: string;
  /** Called on every step, and when a gesture ends on the value that the slider already had. */
  onChange: (value: number) => void;
};

export type NumberFieldProps = Pick<
  TextInputProps,
  'testID' | 'onChangeText' | 'onBlur' | 'onSubmitEditing'
> & {
  'aria-label': string;
  text: Live<string>;
  fieldRef: (field: TextInput | null) => void;
  onFocus: () => void;
  style: StyleProp<TextStyle>;
};
