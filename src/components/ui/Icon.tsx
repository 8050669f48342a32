import { memo, type ReactNode } from 'react';
import { ICONS, type IconName } from '../../theme/icons';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/theming';
import { size } from '../../theme/tokens';

/** A browser would let long words beside an icon squeeze it. */
const RIGID = { flexShrink: 0 };

type Props = { name: IconName; color?: ColorName };

export const Icon = memo(function Icon({ name, color = 'inkMuted' }: Props): ReactNode {
  const Glyph = ICONS[name];
  return <Glyph aria-hidden size={size.icon} color={usePalette()[color]} style={RIGID} />;
});
