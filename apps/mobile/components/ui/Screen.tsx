import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

interface ScreenProps {
  /** A ScreenHeader. */
  header?: ReactNode;
  /** A Footer. */
  footer?: ReactNode;
  /** False for a screen with its own list or viewer, which then gets no margins. */
  isScrollable?: boolean;
  /** Space kept between the focused field and the keyboard, for the button that follows it. */
  keyboardClearance?: number;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  keyboardClearance = 130,
  children,
}: ScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = spacing.screen + (footer ? 0 : bottom);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={keyboardClearance}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
