import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  trackColor?: string;
}

/** A decorative bar; the text beside it states the value. */
export function ProgressBar({
  fraction,
  color,
  trackColor = colors.divider,
}: ProgressBarProps): ReactElement {
  const width = `${Math.min(fraction, 1) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      {fraction > 0 && <View style={[styles.bar, { width, backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.full },
});
