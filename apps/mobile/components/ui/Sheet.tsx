import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { registerOpenSheet } from '@/stores/sheet.store';
import { applyOpacity, colors, motion, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  onHeightChange?: (height: number) => void;
  /** Keep a field's text state inside `children`: a portal delivers props one render late. */
  children: ReactNode;
}

/**
 * A modal panel at the bottom of the screen. It renders in a portal rather than a native modal,
 * because iOS cannot present a second modal or the share sheet while one is being dismissed.
 */
export function Sheet({
  isOpen,
  title,
  onClose,
  onHeightChange,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useAndroidBack(onClose, isOpen);
  useAnnouncement(isOpen ? title : null);
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);
  if (!isOpen) return null;

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeIn.duration(motion.enterMs)}
        exiting={FadeOut.duration(motion.enterMs / 2)}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.backdrop, { minHeight: top + spacing.xl }]}
          />
          <Animated.View
            entering={SlideInDown.duration(motion.enterMs)}
            onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
            style={styles.panel}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="plain"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.screen }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: applyOpacity(colors.scrim, 0.4) },
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
