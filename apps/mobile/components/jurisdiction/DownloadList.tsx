import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, MenuSection, showToast } from '@/components/ui';
import type { DownloadedDocument } from '@/types/jurisdiction';

import { DocumentRow } from './DocumentRow';

interface DownloadListProps {
  downloads: DownloadedDocument[];
  onDelete: (download: DownloadedDocument) => Promise<void>;
}

export function DownloadList({ downloads, onDelete }: DownloadListProps): ReactElement | null {
  const { t } = useTranslation();
  const [pendingDeletion, setPendingDeletion] = useState<DownloadedDocument | null>(null);
  if (downloads.length === 0) return null;

  function confirmDeletion(download: DownloadedDocument): void {
    setPendingDeletion(null);
    onDelete(download).catch(() =>
      showToast({ message: t('jurisdiction.downloads.deleteFailed'), isError: true }),
    );
  }

  return (
    <>
      <MenuSection title={t('jurisdiction.downloads.section')}>
        {downloads.map((download) => (
          <DocumentRow
            key={`${download.designation}/${download.documentRef}`}
            document={download}
            hasDesignation
            trailing={
              <IconButton
                icon="delete-outline"
                variant="plain"
                label={t('jurisdiction.downloads.deleteNamed', { title: download.title })}
                onPress={() => setPendingDeletion(download)}
              />
            }
          />
        ))}
      </MenuSection>
      {pendingDeletion && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('jurisdiction.downloads.deleteTitle')}
          message={t('jurisdiction.downloads.deleteMessage', { title: pendingDeletion.title })}
          confirmLabel={t('jurisdiction.downloads.delete')}
          onConfirm={() => confirmDeletion(pendingDeletion)}
          onCancel={() => setPendingDeletion(null)}
        />
      )}
    </>
  );
}
