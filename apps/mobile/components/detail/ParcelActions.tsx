import * as Linking from 'expo-linking';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedParcelEditor } from '@/components/parcels/SavedParcelEditor';
import { Badge, MenuRow, MenuSection, showToast } from '@/components/ui';
import { useSavedEntry } from '@/hooks/useSavedEntry';
import { useSessionStore } from '@/stores/session.store';
import type { Parcel } from '@/types/api';
import { buildMapLink } from '@/utils/parcel';
import { hasJurisdictionAccess } from '@/utils/plan';

export function ParcelActions({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const savedEntry = useSavedEntry(parcel.id);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const hasAccess = useSessionStore(
    ({ account }) => account !== null && hasJurisdictionAccess(account),
  );

  function openJurisdiction(): void {
    const params = parcel.designation === null ? {} : { designation: parcel.designation };
    router.navigate(
      hasAccess
        ? { pathname: '/jurisdiction', params }
        : { pathname: '/plans', params: { reason: 'jurisdiction', ...params } },
    );
  }

  function openInMaps(): void {
    Linking.openURL(buildMapLink(parcel.interiorPoint)).catch(() =>
      showToast({ message: t('parcel.actions.openInMapsFailed'), isError: true }),
    );
  }

  return (
    <>
      <MenuSection>
        {savedEntry && (
          <MenuRow
            icon="edit-note"
            tone="success"
            label={savedEntry.label || t('parcel.actions.editSaved')}
            description={savedEntry.note || t('parcel.actions.editSavedHint')}
            onPress={() => setIsEditorOpen(true)}
          />
        )}
        <MenuRow
          icon="description"
          tone="violet"
          label={t('parcel.actions.jurisdiction')}
          trailing={
            !hasAccess && (
              <Badge tone="neutral" icon="lock" label={t('common.plans.professional')} />
            )
          }
          onPress={openJurisdiction}
        />
        <MenuRow
          icon="directions"
          tone="info"
          label={t('parcel.actions.openInMaps')}
          description={t('parcel.actions.openInMapsHint')}
          onPress={openInMaps}
        />
      </MenuSection>
      <SavedParcelEditor
        parcelId={parcel.id}
        isOpen={isEditorOpen}
        onClose={() => setIsEditorOpen(false)}
      />
    </>
  );
}
