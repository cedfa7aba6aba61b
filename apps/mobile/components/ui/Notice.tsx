import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  /** Bold lead-in. A title that ends with "." or ":" shares its line with the message. */
  title?: string;
  message?: string;
  /** Buttons or rows below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  icon = tone === 'danger' ? 'error-outline' : 'info-outline',
  title,
  message,
  children,
  style,
}: NoticeProps): ReactElement {
  const { fill, border, text } = tones[tone];
  const separator = title && /[.:]$/.test(title) ? ' ' : '\n';
  useAnnouncement(tone === 'danger' ? [title, message].join(' ') : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill, borderColor: border }, style]}
    >
      <View style={styles.row}>
        <Icon name={icon} size={20} color={text} />
        <Text variant="caption" color={text} style={styles.text}>
          {title && (
            <Text variant="captionBold" color={text}>
              {title}
            </Text>
          )}
          {title && message && separator}
          {message && (
            <Text variant="caption" color={text}>
              {message}
            </Text>
          )}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.notice, borderWidth: 1 },
  row: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, paddingTop: 1 },
});
