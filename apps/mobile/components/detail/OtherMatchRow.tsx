import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';
import type { ParcelIdentity } from '@/types/snapshot';
import { formatRoundedArea } from '@/utils/format';
import { getDisplayArea, getParcelTitle } from '@/utils/parcel';

interface OtherMatchRowProps {
  match: ParcelIdentity;
  onPress: () => void;
}

export function OtherMatchRow({ match, onPress }: OtherMatchRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.match}>
      <View style={styles.texts}>
        <Text variant="monoBold">{getParcelTitle(match, t)}</Text>
        <Text
          variant="caption"
          color={match.status === 'annulled' ? colors.danger : colors.textSecondary}
        >
          {t(`parcel.status.${match.status}`)} · {formatRoundedArea(getDisplayArea(match).areaM2)}
        </Text>
      </View>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  match: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.iconTile,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
});
