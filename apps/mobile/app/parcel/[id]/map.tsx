import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotPlaceholder } from '@/components/detail/SnapshotPlaceholder';
import { ParcelMap } from '@/components/map/ParcelMap';
import { ZoneLegend } from '@/components/map/ZoneLegend';
import { Footer, Screen, ScreenHeader } from '@/components/ui';
import { useParcelSnapshot } from '@/hooks/useParcelSnapshot';
import { getParcelTitle } from '@/utils/parcel';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export default function ParcelMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useParcelSnapshot(id);
  if (state.status !== 'ready') return <SnapshotPlaceholder {...state} />;

  const { parcel } = state.snapshot;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={getParcelTitle(parcel, t)} />}
      footer={
        <Footer>
          <ZoneLegend checkedZoneTypes={state.surroundings?.checkedZoneTypes ?? []} />
        </Footer>
      }
    >
      <ParcelMap
        parcel={parcel}
        surroundings={state.surroundings}
        isInteractive
        padding={NO_PADDING}
      />
    </Screen>
  );
}
