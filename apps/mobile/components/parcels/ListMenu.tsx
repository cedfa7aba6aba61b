import { type ReactElement, useState } from 'react';

import { ConfirmDialog, IconButton, MenuRow, MenuSection, Sheet, showToast } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useParcelsStore } from '@/stores/parcels.store';
import type { ListName } from '@/types/snapshot';

/** The header's button and its actions: export all saved parcels, and delete all of a list. */
export function ListMenu({ listName }: { listName: ListName }): ReactElement | null {
  const { t } = useLocale();
  const canClear = useParcelsStore(
    (state) => state[listName].length + state.unreadableCounts[listName] > 0,
  );
  const clearList = useParcelsStore((state) => state.clearList);
  const [step, setStep] = useState<'closed' | 'menu' | 'confirming' | 'clearing'>('closed');

  async function confirmClear(): Promise<void> {
    setStep('clearing');
    if (await clearList(listName)) showToast({ message: t(`parcels.${listName}.cleared`) });
    setStep('closed');
  }

  if (!canClear) return null;
  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('parcels.moreOptions')}
        onPress={() => setStep('menu')}
      />
      <Sheet isOpen={step === 'menu'} title={t('parcels.title')} onClose={() => setStep('closed')}>
        <MenuSection>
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
