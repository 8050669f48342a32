import type { ReactNode } from 'react';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Text } from '../ui/Text';

const { userAgent, standalone }: Navigator & { standalone?: boolean } = navigator;
// A Home Screen app is "standalone", and keeps its storage.
const IS_SAFARI_TAB =
  /iPhone/.test(userAgent) && !/CriOS|FxiOS|EdgiOS/.test(userAgent) && !standalone;

/** Shown before the first test too, since tests saved in the tab do not move with the app. */
export function SafariNotice(): ReactNode {
  const styles = useStyles();
  if (!IS_SAFARI_TAB) return null;
  return (
    <Text variant='small' style={styles.notice}>
      Safari erases saved tests after seven days without a visit. To keep them, before you save tap
      Share, then “Add to Home Screen”. That app starts with storage of its own.
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { padding: space.md, borderRadius: corner.md, backgroundColor: palette.accentWash }
}));
