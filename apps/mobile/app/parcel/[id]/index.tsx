import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoundaryCard } from '@/components/detail/BoundaryCard';
import { DetailScrollView } from '@/components/detail/DetailScrollView';
import { ParcelActions } from '@/components/detail/ParcelActions';
import { ParcelNotices } from '@/components/detail/ParcelNotices';
import { RegistryGrid } from '@/components/detail/RegistryGrid';
import { RiskCard } from '@/components/detail/RiskCard';
import { SnapshotPlaceholder } from '@/components/detail/SnapshotPlaceholder';
import { SummaryCard } from '@/components/detail/SummaryCard';
import { ParcelMap } from '@/components/map/ParcelMap';
import { Button, Footer, Notice, showToast } from '@/components/ui';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useParcelSnapshot } from '@/hooks/useParcelSnapshot';
import { useSavedToggle } from '@/hooks/useSavedToggle';
import { colors } from '@/theme';
import { getParcelTitle } from '@/utils/parcel';

export default function ParcelDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useParcelSnapshot(id);
  const { isSaved, toggleSaved } = useSavedToggle(id);
  // On a weak signal a refresh takes long to fail, and meanwhile old data must not pass as current.
  const isRefreshSlow = useIsSlow(state.isRefreshing);
  if (state.status !== 'ready') return <SnapshotPlaceholder {...state} />;

  const { snapshot, surroundings } = state;
  const { parcel, risk } = snapshot;

  async function retryRisk(): Promise<void> {
    if (!(await state.retryRisk()))
      showToast({ message: t('parcel.risk.stillUnavailable'), isError: true });
  }

  return (
    <View style={styles.screen}>
      <DetailScrollView
        title={getParcelTitle(parcel, t)}
        onExpandMap={() => router.navigate(`/parcel/${id}/map`)}
        renderMap={(padding) => (
          <ParcelMap
            parcel={parcel}
            surroundings={surroundings}
            isInteractive={false}
            padding={padding}
          />
        )}
      >
        <SummaryCard parcel={parcel} />
        <ParcelNotices
          snapshot={snapshot}
          changes={state.changes}
          isSavedCopy={state.isSavedCopy || isRefreshSlow}
          onOpenParcel={(parcelId) => router.push(`/parcel/${parcelId}`)}
        />
        <RiskCard risk={risk} isRetrying={state.isRetryingRisk} onRetry={retryRisk} />
        <BoundaryCard parcel={parcel} />
        <RegistryGrid parcel={parcel} />
        <ParcelActions parcel={parcel} />
        <Notice
          tone="warning"
          title={t('parcel.disclaimerTitle')}
          message={t('parcel.disclaimer')}
        />
      </DetailScrollView>
      <Footer direction="row">
        <Button
          variant="secondary"
          icon={isSaved ? 'bookmark' : 'bookmark-border'}
          label={t(isSaved ? 'parcel.actions.saved' : 'parcel.actions.save')}
          onPress={toggleSaved}
        />
        <Button
          icon="ios-share"
          label={t('parcel.actions.export')}
          onPress={() => router.navigate(`/parcel/${id}/export`)}
          style={styles.exportButton}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  exportButton: { flex: 1 },
});
