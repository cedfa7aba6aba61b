import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors } from '@/theme';
import type { PdfViewProps } from '@/types/services';

const FIT_WHOLE_PAGE = 2;
const MAX_ZOOM_SCALE = 6;

/** Fills its parent and shows one page at a time, with pinch to zoom. */
export function NativePdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      horizontal
      enablePaging
      fitPolicy={FIT_WHOLE_PAGE}
      maxScale={MAX_ZOOM_SCALE}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator color={colors.primary} />}
      // The page count is needed before the user turns a page.
      onLoadComplete={(pageCount) => onPageChange?.(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
});
