import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreditRow } from '@/components/account/CreditRow';
import { Card, IconTile, MenuSection, Screen, ScreenHeader, Text } from '@/components/ui';
import { useSessionStore } from '@/stores/session.store';
import { colors, spacing } from '@/theme';

const LICENSE_URLS = {
  googleMaps: 'https://maps.google.com/help/terms_maps/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://creativecommons.org/licenses/by/4.0/',
  fonts: 'https://openfontlicense.org/',
};

export default function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const coversLaw1542 = useSessionStore((state) => state.account?.coversLaw1542);

  return (
    <Screen header={<ScreenHeader title={t('sources.title')} />}>
      <Card style={styles.disclaimer}>
        <View style={styles.disclaimerHeader}>
          <IconTile icon="gavel" tone="warning" />
          <Text role="heading" variant="heading" style={styles.disclaimerTitle}>
            {t('sources.disclaimer.title')}
          </Text>
        </View>
        <Text variant="smallBold">{t('sources.disclaimer.unofficial')}</Text>
        <Text variant="small" color={colors.textSecondary}>
          {t('sources.disclaimer.notShown')}
        </Text>
        <Text variant="small" color={colors.textSecondary}>
          {t('sources.disclaimer.incomplete')}
        </Text>
        {!coversLaw1542 && (
          <Text variant="small" color={colors.textSecondary}>
            {t('sources.disclaimer.law1542NotCovered')}
          </Text>
        )}
      </Card>
      <MenuSection title={t('sources.government')}>
        <CreditRow source="registry" icon="account-balance" tone="success" />
        <CreditRow source="ministry" icon="forest" tone="success" />
      </MenuSection>
      <MenuSection title={t('sources.other')}>
        <CreditRow source="googleMaps" icon="map" tone="info" url={LICENSE_URLS.googleMaps} />
        <CreditRow
          source="openStreetMap"
          icon="waves"
          tone="info"
          url={LICENSE_URLS.openStreetMap}
        />
        <CreditRow source="geoNames" icon="place" tone="violet" url={LICENSE_URLS.geoNames} />
        <CreditRow source="fonts" icon="text-fields" tone="neutral" url={LICENSE_URLS.fonts} />
      </MenuSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { gap: spacing.md },
  disclaimerHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disclaimerTitle: { flex: 1 },
});
