import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { colors } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon; the control around it carries the accessible name. */
export function Icon({ name, size = 22, color = colors.text }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}
