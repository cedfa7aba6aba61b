import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text, TextField } from '@/components/ui';
import type { SignInForm } from '@/hooks/useSignIn';
import { colors } from '@/theme';

interface EmailStepProps {
  form: SignInForm;
  isSessionExpired: boolean;
}

export function EmailStep({ form, isSessionExpired }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="title">
        {t(isSessionExpired ? 'auth.expiredTitle' : 'auth.title')}
      </Text>
      <Text color={colors.textSecondary}>
        {t(isSessionExpired ? 'auth.expiredSubtitle' : 'auth.subtitle')}
      </Text>
      <TextField
        label={t('auth.emailLabel')}
        placeholder={t('auth.emailPlaceholder')}
        value={form.emailText}
        error={form.error}
        onChangeText={form.changeEmailText}
        onSubmitEditing={form.sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t('auth.sendCode')}
        trailingIcon="arrow-forward"
        isLoading={form.pendingRequest === 'send'}
        onPress={form.sendCode}
      />
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('auth.notOfficial')}
      </Text>
    </>
  );
}
