import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, Card, IconButton, Notice, TextField } from '@/components/ui';
import { getJurisdictionErrorCode } from '@/services/jurisdiction/errors';
import { spacing } from '@/theme';
import type {
  JurisdictionConnection,
  JurisdictionErrorCode,
  PortalCredentials,
} from '@/types/jurisdiction';

import { ERROR_APPEARANCES } from './appearances';
import { PortalErrorNotice } from './PortalErrorNotice';

const MAX_CREDENTIAL_LENGTH = 200;

interface ConnectFormProps {
  /** The last login that the portal refused, if any. */
  connection: JurisdictionConnection | null;
  onConnect: (credentials: PortalCredentials) => Promise<void>;
}

export function ConnectForm({ connection, onConnect }: ConnectFormProps): ReactElement {
  const { t } = useTranslation();
  const passwordField = useRef<TextInput>(null);
  const [username, setUsername] = useState(connection?.username ?? '');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConnecting, setIsConnecting] = useState(false);
  const [errorCode, setErrorCode] = useState<JurisdictionErrorCode | null>(
    connection?.status === 'rejected' ? 'rejected' : null,
  );

  // Keyboards append a space to a username, while a space can be part of a password.
  const credentials = { username: username.trim(), password };
  const canRetry = errorCode !== null && ERROR_APPEARANCES[errorCode].isRetryable;
  const submitLabel = canRetry ? t('common.retry') : t('jurisdiction.connect.submit');

  async function submitCredentials(): Promise<void> {
    setHasSubmitted(true);
    if (isConnecting || !credentials.username || !credentials.password) return;
    setIsConnecting(true);
    setErrorCode(null);
    try {
      await onConnect(credentials);
    } catch (error) {
      setErrorCode(getJurisdictionErrorCode(error));
    } finally {
      setIsConnecting(false);
    }
  }

  return (
    <Card style={styles.card}>
      {errorCode && <PortalErrorNotice errorCode={errorCode} />}
      {!errorCode && connection?.status === 'expired' && (
        <Notice
          tone="warning"
          icon="lock-clock"
          title={t('jurisdiction.expiredLogin.title')}
          message={t('jurisdiction.expiredLogin.message')}
        />
      )}
      <TextField
        label={t('jurisdiction.connect.username')}
        value={username}
        onChangeText={setUsername}
        error={
          hasSubmitted && !credentials.username ? t('jurisdiction.connect.usernameRequired') : null
        }
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        maxLength={MAX_CREDENTIAL_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <TextField
        ref={passwordField}
        label={t('jurisdiction.connect.password')}
        value={password}
        onChangeText={setPassword}
        error={hasSubmitted && !password ? t('jurisdiction.connect.passwordRequired') : null}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        maxLength={MAX_CREDENTIAL_LENGTH}
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'visibility-off' : 'visibility'}
            label={t(`jurisdiction.connect.${isPasswordVisible ? 'hidePassword' : 'showPassword'}`)}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button
        label={isConnecting ? t('jurisdiction.connect.submitting') : submitLabel}
        isLoading={isConnecting}
        onPress={submitCredentials}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
