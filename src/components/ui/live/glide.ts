/** In percent of the parent. A transform moves it with no layout, in multiples of this width. */
const WIDTH = 4;

export const GLIDER_STYLE = {
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'center',
  width: `${WIDTH}%`
} as const;

export function glideTo(percent: number): `${number}%` {
  return `${(100 * percent) / WIDTH - 50}%`;
}
