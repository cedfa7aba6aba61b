import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FieldError, showToast, Text } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { SignInForm } from '@/hooks/useSignIn';
import { colors } from '@/theme';
import { SIGN_IN_CODE_LENGTH } from '@/utils/sign-in-input';

import { CodeField } from './CodeField';

export function CodeStep({ form }: { form: SignInForm }): ReactElement {
  const { t } = useTranslation();
  const { resendDelaySeconds: seconds } = form;
  useAndroidBack(form.returnToEmail);

  async function resendCode(): Promise<void> {
    if (await form.sendCode()) showToast({ message: t('auth.resent') });
  }

  return (
    <>
      <Text role="heading" variant="title">
        {t('auth.codeTitle')}
      </Text>
      <Text color={colors.textSecondary}>
        {t('auth.codeSubtitle')} <Text variant="bodyBold">{form.recipient}</Text>
      </Text>
      <CodeField
        label={t('auth.codeLabel')}
        code={form.code}
        isInvalid={form.error !== null && form.code === ''}
        onChangeText={form.changeCode}
      />
      {form.error !== null && <FieldError message={form.error} />}
      <Button
        label={t('auth.verify')}
        isDisabled={form.code.length < SIGN_IN_CODE_LENGTH}
        isLoading={form.pendingRequest === 'verify'}
        onPress={form.submitCode}
      />
      <View style={styles.links}>
        <Button variant="link" label={t('auth.changeEmail')} onPress={form.returnToEmail} />
        <Button
          variant="link"
          label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
          isDisabled={seconds > 0}
          isLoading={form.pendingRequest === 'send'}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
