import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState } from '@/components/ui';
import type { Tone } from '@/theme';

import { PreviewSection } from './PreviewSection';

interface PreviewFailureProps {
  tone: Tone;
  title: string;
  message: string;
  onRetry: () => void;
}

export function PreviewFailure({ onRetry, ...content }: PreviewFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PreviewSection>
      <Card role="alert" style={styles.card}>
        <EmptyState
          {...content}
          icon="error-outline"
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Card>
    </PreviewSection>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
});
