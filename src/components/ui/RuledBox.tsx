import { Children, isValidElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner } from '../../theme/tokens';

/** A bordered box with a rule between its rows. */
export function RuledBox({ ref, children }: { ref?: Ref<View>; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View ref={ref} style={styles.box}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.md,
    backgroundColor: palette.panel
  },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline }
}));
