import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { ROUTE_NAMES } from '../../lib/planWording';
import { changeSettings, usePlanRoute } from '../../store/preferences';
import { reportWrite } from '../../store/toast';
import type { IconName } from '../../theme/icons';
import { size, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const HEADING_HEIGHT = 28;

type HeadingProps = { title: string; icon?: IconName };

export const PlanHeading = memo(function PlanHeading({ title, icon }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant='eyebrow' tone='accentInk' style={styles.words}>
        {title}
      </Text>
      {icon && <Icon name={icon} />}
    </View>
  );
});

type Props = {
  /** Part of an exam has one plan, whichever the route. */
  hasRoutes: boolean;
  onSwitch?: () => void;
  children: ReactNode;
};

/** Puts the switch of routes beside the heading of the plan within, or under it where that is tight. */
export function PlanFrame({ hasRoutes, onSwitch, children }: Props): ReactNode {
  const { isNarrow, hasLargeText } = useRoom();
  const planRoute = usePlanRoute() === 'fewest' ? 'balanced' : 'fewest';
  return (
    <View>
      {children}
      {hasRoutes && (
        <Button
          testID='plan-route'
          look='plain'
          isSmall
          icon='swap'
          title={ROUTE_NAMES[planRoute]}
          accessibilityHint='Shows another way to reach the goal'
          style={[styles.route, isNarrow || hasLargeText ? styles.below : styles.beside]}
          onPress={() => {
            onSwitch?.();
            void changeSettings({ planRoute }).then(reportWrite);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: HEADING_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
  route: { gap: space.xs, paddingHorizontal: space.sm },
  // A full touch target in a shorter row, which reaches into the margin above.
  beside: { position: 'absolute', top: (HEADING_HEIGHT - size.touch) / 2, right: -space.sm },
  below: { alignSelf: 'flex-end' }
});
