import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { colors, motion, radii, shadows, spacing } from '@/theme';

const HANDLE_HEIGHT = 20;
const ANIMATION_CONFIG = { duration: motion.enterMs };

interface LookupSheetProps {
  /** Content that is taller than this scrolls. */
  maxHeight: number;
  onHeightChange: (height: number) => void;
  /** Called by a downward swipe and by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** A sheet without a backdrop, so that the map above it stays usable. */
export function LookupSheet({
  maxHeight,
  onHeightChange,
  onClose,
  children,
}: LookupSheetProps): ReactElement {
  useAndroidBack(onClose, useIsFocused());
  return (
    <BottomSheet
      // The default groups the sheet's content into a single slider for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      animationConfigs={ANIMATION_CONFIG}
      handleComponent={Handle}
      backgroundComponent={null}
      style={styles.sheet}
      onClose={onClose}
    >
      <BottomSheetScrollView bounces={false}>
        <View
          testID="lookup-sheet"
          aria-live="polite"
          style={styles.content}
          onLayout={({ nativeEvent: { layout } }) =>
            onHeightChange(Math.min(layout.height + HANDLE_HEIGHT, maxHeight))
          }
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.dashedRule },
  content: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.xs },
});
