import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { Heading } from './Heading';

type Props = { title: string; children: ReactNode };

/** A tab's page: a pinned title above whatever scrolls. */
export function Screen({ title, children }: Props): ReactNode {
  return (
    <View role='main' style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.heading}>
        <Heading of='screen'>{title}</Heading>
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
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg }
});
