export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 10, md: 14, lg: 20, round: 999 } as const;

export const size = {
  icon: 20,
  touch: 44,
  /** The height of a control whose job can also be done another way. */
  smallTouch: 32,
  button: 52,
  thumb: 24,
  tabBar: 60,
  /** The widest the app grows; past it, the app is a centred column. */
  column: 430
} as const;

export const typeScale = {
  xs: { fontSize: 11, lineHeight: 14 },
  sm: { fontSize: 13, lineHeight: 18 },
  md: { fontSize: 16, lineHeight: 20 },
  lg: { fontSize: 20, lineHeight: 26 },
  xl: { fontSize: 28, lineHeight: 34 },
  score: { fontSize: 48, lineHeight: 56 }
} as const;

/**
 * For a child with a `flexBasis` in a row that wraps. It must not shrink as well: a phone ignores
 * the basis of the only child that can do both.
 */
export const fillsLine = { flexGrow: 1, maxWidth: '100%' } as const;
