import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

export function ConnectIntro({ designation }: { designation: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.intro}>
      <IconTile icon="account-balance" tone="violet" size={52} />
      <Text role="heading" variant="title">
        {t('jurisdiction.connect.heading')}
      </Text>
      <Text color={colors.textSecondary}>
        {designation
          ? t('jurisdiction.connect.introForParcel', { designation })
          : t('jurisdiction.connect.intro')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.xs },
});
