import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type Props = { style: StyleProp<ViewStyle>; children: ReactNode };

/**
 * A box sized by its style alone, never by its children. A change inside it moves nothing outside,
 * and a browser lays out only the island in place of the whole page.
 */
export function Island({ style, children }: Props): ReactNode {
  return (
    <View style={style}>
      <View style={[StyleSheet.absoluteFill, styles.contained]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  contained: Platform.select({ web: { contain: 'size layout style' } as ViewStyle, default: {} })
});
