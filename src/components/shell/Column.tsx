import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { size } from '../../theme/tokens';

type Props = { children: ReactNode };

/** The app's frame: centred on a wide screen, and ending where the keyboard begins. */
export function Column({ children }: Props): ReactNode {
  const styles = useStyles();
  return (
    // Padding on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior='padding' style={styles.surround}>
      <View style={styles.column}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  surround: { flex: 1, alignItems: 'center', backgroundColor: palette.surround },
  column: { flex: 1, width: '100%', maxWidth: size.column, backgroundColor: palette.page }
}));
