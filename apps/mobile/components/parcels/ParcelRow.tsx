import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, radii, spacing } from '@/theme';
import type { Annotation, ListEntry } from '@/types/snapshot';
import { getParcelTitle } from '@/utils/parcel';
import { getListName, type ListRow } from '@/utils/parcel-list';

import { ParcelRowContent } from './ParcelRowContent';

const REMOVE_SWIPE_DISTANCE = 110;

export interface RowActions {
  onOpen: (entry: ListEntry) => void;
  onShowOptions: (entry: ListEntry) => void;
  /** Resolves to whether the entry was removed. */
  onRemove: (entry: ListEntry) => Promise<boolean>;
}

interface ParcelRowProps extends RowActions {
  row: ListRow;
  annotation?: Annotation;
}

function SwipeBackground({ label }: { label: string }): ReactElement {
  return (
    <View aria-hidden style={styles.swipeBackground}>
      <Icon name="delete-outline" color={colors.textOnPrimary} />
      <Text variant="smallBold" color={colors.textOnPrimary}>
        {label}
      </Text>
    </View>
  );
}

export const ParcelRow = memo(function ParcelRow({
  row,
  annotation,
  onOpen,
  onShowOptions,
  onRemove,
}: ParcelRowProps): ReactElement {
  const { t } = useLocale();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Lifting the finger after a swipe must not open the parcel.
  const isSwipingRef = useRef(false);
  const { entry } = row;
  const listName = getListName(entry);
  const title = annotation?.label || getParcelTitle(entry.parcel, t);

  function resetSwipe(): void {
    swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }

  // FlashList reuses this component for other rows.
  useEffect(resetSwipe, [row.key]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_SWIPE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <SwipeBackground label={t(`parcels.${listName}.swipeRemove`)} />}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={resetSwipe}
      onSwipeableOpen={() => void onRemove(entry).then(resetSwipe)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.foreground}
    >
      <Touchable onPress={() => isSwipingRef.current || onOpen(entry)}>
        <Card style={styles.card}>
          <ParcelRowContent row={row} annotation={annotation} />
        </Card>
      </Touchable>
      <IconButton
        icon="more-vert"
        variant="plain"
        label={t('parcels.rowOptions', { title })}
        onPress={() => isSwipingRef.current || onShowOptions(entry)}
        style={styles.options}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: 10, borderRadius: radii.card },
  // Keeps the swipe background from showing through the pressed, translucent card.
  foreground: { borderRadius: radii.card, backgroundColor: colors.card },
  card: { gap: 10, padding: spacing.md },
  options: { position: 'absolute', top: 1, right: 0, paddingLeft: spacing.xs },
  swipeBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
