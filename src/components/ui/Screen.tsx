import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { Heading } from './Heading';

type Props = { title: string; action?: ReactNode; children: ReactNode };

/** A tab's page: a pinned title above whatever scrolls. */
export function Screen({ title, action, children }: Props): ReactNode {
  return (
    <View role='main' style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.heading}>
        <Heading of='screen' style={styles.title}>
          {title}
        </Heading>
        {action}
      </View>
      {children}
    </View>
  );
}

export function ScreenBody({ children }: Pick<Props, 'children'>): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingTop: space.xs
  },
  title: { flexShrink: 1, padding: space.md },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg }
});
