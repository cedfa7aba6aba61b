import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Footer } from '@/components/ui';
import type { ExportFile } from '@/services/export.service';

interface ExportFooterProps {
  /** Null until the file is built. */
  file: ExportFile | null;
  canPrint: boolean;
  onPrint: (file: ExportFile) => void;
  onShare: (file: ExportFile) => void;
}

export function ExportFooter({
  file,
  canPrint,
  onPrint,
  onShare,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Footer direction="row">
      {canPrint && (
        <Button
          variant="secondary"
          icon="print"
          label={t('export.print')}
          isDisabled={file === null}
          onPress={() => file && onPrint(file)}
        />
      )}
      <Button
        icon="ios-share"
        label={t('export.share')}
        isDisabled={file === null}
        onPress={() => file && onShare(file)}
        style={styles.share}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
});
