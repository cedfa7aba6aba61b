export const colors = {
  background: '#F5F2EC',
  card: '#FFFFFF',
  field: '#FBF9F4',

  border: '#EBE3D3',
  divider: '#F0EAD9',
  chipBorder: '#E4DBC9',
  dashedRule: '#CFC8B6',

  text: '#1A1A17',
  textSecondary: '#6B6356',
  textMuted: '#736B5B',
  textOnPrimary: '#FFFFFF',

  primary: '#15803D',
  primaryText: '#166534',
  primaryDark: '#0E5226',
  focusBorder: '#16A34A',
  selectedFill: '#F4FAF0',
  danger: '#B9322A',

  shadow: '#503C0A',
  scrim: '#1A1A17',
} as const;

/** Fill and text pairs, each with a contrast of at least 4.5:1. */
export const tones = {
  success: { fill: '#E7F2E9', text: '#166534', border: '#CFE6D3' },
  warning: { fill: '#FBF3DC', text: '#8A5508', border: '#EFD9A2' },
  danger: { fill: '#FBE9E7', text: '#B9322A', border: '#F0CBC6' },
  info: { fill: '#E0EEFB', text: '#1F6299', border: '#C3DCF3' },
  neutral: { fill: '#F1F0EA', text: '#6B6356', border: '#E4DBC9' },
  violet: { fill: '#EFE7FB', text: '#6A41D1', border: '#DCCEF5' },
} as const;

export type Tone = keyof typeof tones;

export const mapColors = {
  parcelLine: '#15803D',
  parcelFill: '#16A34A',
  annulled: '#B9322A',
  casing: '#FFFFFF',
  neighborFill: '#EEEADE',
  neighborLine: '#C4BBA3',
  street: '#FFFFFF',
  water: '#D5E6F3',
  location: '#2C7CC2',
} as const;

export const PARCEL_FILL_OPACITY = 0.18;

export const zoneColors = { protected: '#B45309', buffer: '#7E55E6', flood: '#2C7CC2' } as const;

export const zoneTones = { protected: 'warning', buffer: 'violet', flood: 'info' } as const;

/** Appends `opacity` (0 to 1) to a six-digit hex color as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
