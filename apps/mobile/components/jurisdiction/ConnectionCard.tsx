import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  ConfirmDialog,
  Divider,
  IconTile,
  showToast,
  Text,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing } from '@/theme';
import type { JurisdictionConnection } from '@/types/jurisdiction';
import { formatDate } from '@/utils/format';

const STATUS_TONES = { connected: 'success', rejected: 'danger', expired: 'warning' } as const;

interface ConnectionCardProps {
  connection: JurisdictionConnection;
  onDisconnect: () => Promise<void>;
}

export function ConnectionCard({ connection, onDisconnect }: ConnectionCardProps): ReactElement {
  const { t, language } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const { username, status, lastCheckedAt } = connection;
  const date = formatDate(lastCheckedAt, language, 'shortDay');

  function confirmDisconnect(): void {
    setIsConfirming(false);
    onDisconnect().then(
      () => showToast({ message: t('jurisdiction.disconnect.done') }),
      () => showToast({ message: t('jurisdiction.disconnect.failed'), isError: true }),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <IconTile icon="account-balance" tone="violet" />
        <Text variant="bodyBold" numberOfLines={1} style={styles.text}>
          {username}
        </Text>
        <View>
          <Badge label={t(`jurisdiction.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
      </View>
      <Divider />
      <View style={styles.details}>
        <Text variant="caption" color={colors.textSecondary} style={styles.text}>
          {t(`jurisdiction.status.${status === 'connected' ? 'checkedAt' : 'attemptedAt'}`, {
            date,
          })}
        </Text>
        <Button
          variant="dangerLink"
          label={t('jurisdiction.disconnect.action')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('jurisdiction.disconnect.title')}
        message={t('jurisdiction.disconnect.message')}
        confirmLabel={t('jurisdiction.disconnect.action')}
        onConfirm={confirmDisconnect}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
