import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing, type Tone } from '@/theme';

import { SheetHeader } from './SheetHeader';

export interface Message {
  icon: IconName;
  tone: Tone;
  title: string;
  help: string;
}

interface MessageContentProps extends Message {
  subject?: string;
  /** Adds the line that says that the quota is unchanged. */
  isUncounted?: boolean;
  onClose: () => void;
  /** The next step's button. */
  children?: ReactNode;
}

export function MessageContent({
  icon,
  tone,
  title,
  help,
  subject,
  isUncounted = false,
  onClose,
  children,
}: MessageContentProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <SheetHeader tile={{ icon, tone }} title={title} subject={subject} onClose={onClose} />
      <Text variant="small" color={colors.textSecondary}>
        {help}
      </Text>
      {isUncounted && (
        <View style={styles.uncounted}>
          <Icon name="check-circle" size={18} color={colors.primary} />
          <Text variant="captionBold" color={colors.primaryText} style={styles.uncountedText}>
            {t('lookup.notCounted')}
          </Text>
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  uncounted: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  uncountedText: { flex: 1 },
});
