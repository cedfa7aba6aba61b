import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { colors, sizes, spacing } from '@/theme';
import type { MapPadding } from '@/types/map';

const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const CARD_OVERLAP = 36;
const MAP_HEIGHT_RATIO = 0.33;
const MAX_MAP_HEIGHT = 300;

interface DetailScrollViewProps {
  /** Shown in the top bar once the map has scrolled away. */
  title: string;
  renderMap: (padding: MapPadding) => ReactNode;
  onExpandMap: () => void;
  children: ReactNode;
}

/** Cards that scroll over a map, under a top bar that fades in as the map leaves. */
export function DetailScrollView({
  title,
  renderMap,
  onExpandMap,
  children,
}: DetailScrollViewProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const mapHeight = Math.min(Math.round(height * MAP_HEIGHT_RATIO), MAX_MAP_HEIGHT) + CARD_OVERLAP;
  const fadeEnd = mapHeight - CARD_OVERLAP - BAR_HEIGHT;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEnd - BAR_HEIGHT, fadeEnd], [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.container}>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View style={{ height: top + mapHeight }}>
          {renderMap({ top: top + spacing.xl, right: 0, bottom: CARD_OVERLAP, left: 0 })}
        </View>
        <View style={styles.cards}>{children}</View>
      </Animated.ScrollView>
      <Animated.View
        aria-hidden
        style={[styles.bar, { height: top + BAR_HEIGHT, paddingTop: top }, barStyle]}
      >
        <Text variant="button" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
      <View style={[styles.buttons, { top: top + spacing.sm }]}>
        <IconButton
          icon="arrow-back"
          variant="floating"
          label={t('common.back')}
          onPress={goBack}
        />
        <IconButton
          icon="fullscreen"
          variant="floating"
          label={t('parcel.actions.expandMap')}
          onPress={onExpandMap}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cards: {
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen + sizes.touchTarget + spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  buttons: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
