import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIdOnShow } from '../../hooks/useIdOnShow';
import { useRoom } from '../../hooks/useRoom';
import { ROUTE_NAMES } from '../../lib/plan/planWording';
import { changeSettings, usePlanRoute } from '../../store/preferences';
import { reportWrite } from '../../store/toast';
import { size, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type HeadingProps = { title: string; isOpen?: boolean; onToggle?: () => void };

export const PlanHeading = memo(function PlanHeading({
  title,
  isOpen,
  onToggle
}: HeadingProps): ReactNode {
  const Frame = onToggle ? Tappable : View;
  return (
    <Frame
      {...(onToggle && { testID: 'plan-toggle', 'aria-expanded': isOpen, onPress: onToggle })}
      style={styles.heading}
    >
      <Text variant='eyebrow' tone='accentInk' style={styles.words}>
        {title}
      </Text>
      {onToggle && <Icon name={isOpen ? 'down' : 'up'} />}
    </Frame>
  );
});

type Props = { hasRoutes: boolean; children: ReactNode };

/** Puts the switch of routes beside the heading of the plan within, or under it where that is tight. */
export function PlanFrame({ hasRoutes, children }: Props): ReactNode {
  const { isNarrow, hasLargeText } = useRoom();
  const idOnShow = useIdOnShow();
  const planRoute = usePlanRoute() === 'fewest' ? 'balanced' : 'fewest';
  const isBelow = isNarrow || hasLargeText;
  return (
    <View style={isBelow && !hasRoutes && styles.roomBelow}>
      {children}
      {hasRoutes && (
        <Button
          testID={idOnShow('plan-route')}
          look='plain'
          isSmall
          icon='swap'
          title={ROUTE_NAMES[planRoute]}
          accessibilityHint='Shows another way to reach the goal'
          style={[styles.route, isBelow ? styles.below : styles.beside]}
          onPress={() => void changeSettings({ planRoute }).then(reportWrite)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs
  },
  words: { flexShrink: 1 },
  route: { gap: space.xs, paddingHorizontal: space.sm },
  beside: { position: 'absolute', top: 0, right: -space.sm },
  roomBelow: { paddingBottom: size.touch },
  below: { alignSelf: 'flex-end' }
});
