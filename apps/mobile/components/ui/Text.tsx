import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, type TextVariant, typography } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = variant === 'label' ? colors.textMuted : colors.text,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
