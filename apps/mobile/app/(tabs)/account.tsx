import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountMenu } from '@/components/account/AccountMenu';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { EntitlementNotice } from '@/components/account/EntitlementNotice';
import { QuotaCard } from '@/components/account/QuotaCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Screen, Text } from '@/components/ui';
import { useConnectionStore } from '@/stores/connection.store';
import { useSessionStore } from '@/stores/session.store';
import { colors, spacing } from '@/theme';

export default function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useSessionStore((state) => state.account);
  const refreshAccount = useSessionStore((state) => state.refreshAccount);
  const isOffline = useConnectionStore((state) => state.isOffline);
  useFocusEffect(useCallback(() => void refreshAccount(), [refreshAccount]));
  if (account === null) return null;

  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {t('account.title')}
        </Text>
        <Text variant="small" color={colors.textSecondary}>
          {account.email}
        </Text>
      </View>
      <QuotaCard account={account} onPress={() => router.push('/plans')} />
      {isOffline && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('account.quota.offline')}
        </Text>
      )}
      <EntitlementNotice entitlement={account.entitlement} />
      <AccountMenu account={account} />
      <View style={styles.actions}>
        <SignOutButton />
        <DeleteAccountButton email={account.email} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
