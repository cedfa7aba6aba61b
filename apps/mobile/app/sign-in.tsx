import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { SignInHero } from '@/components/auth/SignInHero';
import { IconButton, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useSignIn } from '@/hooks/useSignIn';
import { useSessionStore } from '@/stores/session.store';
import { colors, radii, shadows, spacing, tones } from '@/theme';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  const form = useSignIn();
  // When the keyboard shortens the sheet, its end holds the field and the button.
  const scrollView = useRef<ScrollView>(null);
  const isSessionExpired = useSessionStore((state) => state.status === 'expired');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.hero, { minHeight: top + radii.signInSheet }]}>
        <SignInHero />
      </View>
      <View style={styles.sheet}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          ref={scrollView}
          onLayout={() => scrollView.current?.scrollToEnd({ animated: false })}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <View style={styles.brandRow}>
            <View style={styles.brand}>
              <Text variant="label" color={tones.success.text}>
                Lindero
              </Text>
            </View>
            {isSessionExpired && (
              <IconButton icon="close" label={t('common.close')} onPress={goBack} />
            )}
          </View>
          {form.recipient === null ? (
            <EmailStep form={form} isSessionExpired={isSessionExpired} />
          ) : (
            <CodeStep form={form} />
          )}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  hero: { flexGrow: 1, marginBottom: -radii.signInSheet },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.signInSheet,
    borderTopRightRadius: radii.signInSheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { gap: 14, padding: spacing.xl },
  brandRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  brand: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: tones.success.fill,
  },
});
