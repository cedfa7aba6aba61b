import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, IconTile, showToast, Text, Touchable } from '@/components/ui';
import { colors, spacing, type Tone } from '@/theme';

interface CreditRowProps {
  source: 'registry' | 'ministry' | 'googleMaps' | 'openStreetMap' | 'geoNames' | 'fonts';
  icon: IconName;
  tone: Tone;
  /** The page with the source's license or terms. */
  url?: string;
}

export function CreditRow({ source, icon, tone, url }: CreditRowProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyBold">{t(`sources.credits.${source}.name`)}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {t(`sources.credits.${source}.description`)}
        </Text>
      </View>
    </>
  );
  if (url === undefined) return <View style={styles.row}>{content}</View>;

  const showLinkError = () => showToast({ message: t('sources.linkFailed'), isError: true });
  return (
    <Touchable role="link" style={styles.row} onPress={() => openURL(url).catch(showLinkError)}>
      {content}
      <Icon name="open-in-new" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
