import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** A tab's header: a large left-aligned title and no back button. */
  isLarge?: boolean;
  /** An IconButton at the right end. */
  trailing?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  isLarge = false,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      {!isLarge && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? goBack} />
      )}
      <Text
        role="heading"
        variant={isLarge ? 'title' : 'button'}
        align={isLarge ? 'left' : 'center'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
