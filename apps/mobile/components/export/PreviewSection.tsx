import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/theme';

interface PreviewSectionProps {
  /** Shown at the right end of the heading. */
  aside?: ReactNode;
  children: ReactNode;
}

/** Takes the height that the format picker leaves. */
export function PreviewSection({ aside, children }: PreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="label">
          {t('export.preview')}
        </Text>
        {aside}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs },
  heading: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  body: { flexGrow: 1, minHeight: 240 },
});
