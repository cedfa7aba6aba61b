import { applyOpacity, colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 18, xl: 24, xxl: 32 } as const;

export const radii = {
  iconTile: 11,
  notice: 14,
  field: 16,
  card: 18,
  summaryCard: 24,
  sheet: 26,
  signInSheet: 32,
  full: 999,
} as const;

export const sizes = { button: 56, touchTarget: 44, iconTile: 38 } as const;

export const shadows = {
  floating: { boxShadow: `0 6px 18px ${applyOpacity(colors.shadow, 0.14)}` },
  primary: { boxShadow: `0 8px 16px ${applyOpacity(colors.primary, 0.26)}` },
} as const;

export const motion = { pressScale: 0.97, enterMs: 250, skeletonPulseMs: 900 } as const;
