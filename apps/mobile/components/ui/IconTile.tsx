import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone,
  size = sizes.iconTile,
  isRound,
}: IconTileProps): ReactElement {
  const { fill, text } = tones[tone];
  const borderRadius = isRound ? radii.full : radii.iconTile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
