import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, MenuSection, Sheet } from '@/components/ui';

interface MoreExportsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onShareSummary: () => void;
  onShareVertexTable: () => void;
}

export function MoreExportsSheet({
  isOpen,
  onClose,
  onShareSummary,
  onShareVertexTable,
}: MoreExportsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('export.more.title')} onClose={onClose}>
      <MenuSection>
        <MenuRow
          icon="chat"
          tone="success"
          label={t('export.more.summary')}
          description={t('export.more.summaryHint')}
          onPress={onShareSummary}
        />
        <MenuRow
          icon="table-chart"
          tone="info"
          label={t('export.more.csv')}
          description={t('export.more.csvHint')}
          onPress={onShareVertexTable}
        />
      </MenuSection>
    </Sheet>
  );
}
