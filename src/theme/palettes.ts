export type Scheme = 'light' | 'dark';

const light = {
  page: '#FFFFFF',
  panel: '#F7F9FC',
  well: '#F0F3F8',
  hairline: '#E6EAF0',
  track: '#D7DDE6',
  outline: '#7D8695',
  ink: '#16181D',
  inkMuted: '#5B6370',
  accent: '#1F6FEB',
  accentDeep: '#1558C4',
  onAccent: '#FFFFFF',
  accentInk: '#1558C4',
  accentWash: '#EDF3FE',
  danger: '#BE2626',
  dangerWash: '#FDECEC',
  surround: '#E8ECF0',
  scrim: '#00000066'
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F1218',
  panel: '#171B23',
  well: '#202632',
  hairline: '#2B3240',
  track: '#3A4354',
  outline: '#727D8F',
  ink: '#F0F3F8',
  inkMuted: '#A3ACBA',
  accentInk: '#84B4FF',
  accentWash: '#15253F',
  danger: '#FF8A8A',
  dangerWash: '#361A1E',
  surround: '#07090D',
  scrim: '#000000A6'
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };
