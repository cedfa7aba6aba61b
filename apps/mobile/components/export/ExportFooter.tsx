import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Footer } from '@/components/ui';
import type { ExportFile } from '@/services/export.service';

// Below this window width, at normal text size, two labels do not fit beside their icons.
const MIN_WIDTH_FOR_ICONS = 300;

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
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Footer direction="row">
      {canPrint && (
        <Button
          variant="secondary"
          icon={hasIcons ? 'print' : undefined}
          label={t('export.print')}
          isDisabled={file === null}
          onPress={() => file && onPrint(file)}
        />
      )}
      <Button
        icon={hasIcons ? 'ios-share' : undefined}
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
