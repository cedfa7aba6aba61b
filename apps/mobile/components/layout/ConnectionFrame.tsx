import { useRouter, useSegments } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnectionStore } from '@/stores/connection.store';
import { useSessionStore } from '@/stores/session.store';
import { useSheetStore } from '@/stores/sheet.store';
import { motion, spacing, tones } from '@/theme';

/** Shows the offline or expired-session banner above `children`, in place of their top inset. */
export function ConnectionFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const status = useSessionStore((state) => state.status);
  const isOffline = useConnectionStore((state) => state.isOffline);
  const isBehindSheet = useSheetStore((state) => state.openCount > 0);
  const isOnSignIn = useSegments()[0] === 'sign-in';

  const isExpired = status === 'expired';
  const isVisible = !isOnSignIn && (isExpired || (isOffline && status === 'signedIn'));
  const message = t(isExpired ? 'common.expiredBanner' : 'common.offlineBanner');
  useAnnouncement(isVisible ? message : null);
  const childInsets = useMemo(
    () => (isVisible ? { ...insets, top: 0 } : insets),
    [insets, isVisible],
  );

  return (
    <View
      accessibilityElementsHidden={isBehindSheet}
      importantForAccessibility={isBehindSheet ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      style={styles.frame}
    >
      {isVisible && (
        <Animated.View
          role="status"
          aria-live="polite"
          entering={FadeIn.duration(motion.enterMs)}
          style={[styles.banner, { paddingTop: insets.top }]}
        >
          <Icon
            name={isExpired ? 'lock-clock' : 'cloud-off'}
            size={18}
            color={tones.warning.text}
          />
          <Text variant="captionBold" color={tones.warning.text} style={styles.message}>
            {message}
          </Text>
          {isExpired && (
            <Button
              variant="link"
              label={t('common.signInAgain')}
              onPress={() => router.navigate('/sign-in')}
            />
          )}
        </Animated.View>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderBottomWidth: 1,
    borderBottomColor: tones.warning.border,
    backgroundColor: tones.warning.fill,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
