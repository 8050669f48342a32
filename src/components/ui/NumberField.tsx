import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { SelectingField, type SelectingFieldProps } from './SelectingField';

export function NumberField({ style, ...rest }: SelectingFieldProps): ReactNode {
  return (
    <SelectingField
      inputMode='numeric'
      enterKeyHint='next'
      {...rest}
      style={[styles.number, style]}
    />
  );
}

const styles = StyleSheet.create({
  // On Android only a left-aligned field lets a scroll start on it.
  number:
    Platform.OS === 'android'
      ? { textAlign: 'left', paddingLeft: space.sm, paddingRight: 0 }
      : { textAlign: 'center', paddingHorizontal: 0 }
});
