import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing, tones } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 3000;
const EXTENDED_VISIBLE_MS = 6000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const visibilityTime = content.action || content.isError ? EXTENDED_VISIBLE_MS : VISIBLE_MS;
  Toast.show({ type: 'message', visibilityTime, props: content });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastCard({ message, isError = false, action }: ToastContent): ReactElement {
  return (
    <View role="status" style={[styles.card, isError && styles.error]}>
      <Icon
        name={isError ? 'error-outline' : 'check-circle'}
        size={20}
        color={colors.textOnPrimary}
      />
      <Text variant="small" color={colors.textOnPrimary} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="smallBold" color={tones.success.border}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library's own keyboard avoidance works only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
