import { type ReactElement, useState } from 'react';

import { ConfirmDialog, IconButton, MenuRow, MenuSection, Sheet, showToast } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useSavedExport } from '@/hooks/useSavedExport';
import type { CollectionFormat } from '@/services/export.service';
import { useParcelsStore } from '@/stores/parcels.store';
import type { ListName } from '@/types/snapshot';

const EXPORT_OPTIONS = [
  { format: 'kml', icon: 'public', tone: 'info' },
  { format: 'dxf', icon: 'architecture', tone: 'violet' },
] as const;

/** The header's button and its actions: export all saved parcels, and delete all of a list. */
export function ListMenu({ listName }: { listName: ListName }): ReactElement | null {
  const { t } = useLocale();
  const canExport = useParcelsStore((state) => state.saved.length > 0);
  const canClear = useParcelsStore(
    (state) => state[listName].length + state.unreadableCounts[listName] > 0,
  );
  const clearList = useParcelsStore((state) => state.clearList);
  const { isExporting, exportSaved } = useSavedExport();
  const [step, setStep] = useState<'closed' | 'menu' | 'confirming' | 'clearing'>('closed');

  function startExport(format: CollectionFormat): void {
    setStep('closed');
    void exportSaved(format);
  }

  async function confirmClear(): Promise<void> {
    setStep('clearing');
    if (await clearList(listName)) showToast({ message: t(`parcels.${listName}.cleared`) });
    setStep('closed');
  }

  if (!canExport && !canClear) return null;
  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('parcels.moreOptions')}
        isLoading={isExporting}
        onPress={() => setStep('menu')}
      />
      <Sheet isOpen={step === 'menu'} title={t('parcels.title')} onClose={() => setStep('closed')}>
        <MenuSection>
          {canExport &&
            EXPORT_OPTIONS.map(({ format, icon, tone }) => (
              <MenuRow
                key={format}
                icon={icon}
                tone={tone}
                label={t(`parcels.exportAll.${format}`)}
                description={t(`parcels.exportAll.${format}Hint`)}
                onPress={() => startExport(format)}
              />
            ))}
          {canClear && (
            <MenuRow
              icon="delete-outline"
              tone="danger"
              label={t(`parcels.${listName}.clear`)}
              onPress={() => setStep('confirming')}
            />
          )}
        </MenuSection>
      </Sheet>
      <ConfirmDialog
        isOpen={step === 'confirming' || step === 'clearing'}
        title={t(`parcels.${listName}.clearTitle`)}
        message={t(`parcels.${listName}.clearMessage`)}
        confirmLabel={t('parcels.confirmClear')}
        isDestructive
        isLoading={step === 'clearing'}
        onConfirm={() => void confirmClear()}
        onCancel={() => setStep('closed')}
      />
    </>
  );
}
