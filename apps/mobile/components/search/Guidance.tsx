import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Notice, Text } from '@/components/ui';
import type { ApiErrorCode } from '@/services/api.client';
import { colors, radii, spacing, tones } from '@/theme';

const PIN_STEPS = ['open', 'hold', 'share'] as const;

/** Explains how to get a link that has coordinates. */
export function DroppedPinHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="info" icon="pin-drop" title={t('search.pinHelp.title')}>
      {PIN_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text
            variant="captionBold"
            color={tones.info.text}
            align="center"
            style={styles.stepNumber}
          >
            {index + 1}
          </Text>
          <Text variant="caption" color={tones.info.text} style={styles.text}>
            {t(`search.pinHelp.${step}`)}
          </Text>
        </View>
      ))}
    </Notice>
  );
}

interface Law1542HelpProps {
  isCovered: boolean;
  onOpenMap: () => void;
}

export function Law1542Help({ isCovered, onOpenMap }: Law1542HelpProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone={isCovered ? 'info' : 'warning'}
      title={t('search.law1542.title')}
      message={t(isCovered ? 'search.law1542.covered' : 'search.law1542.notCovered')}
    >
      {isCovered && (
        <Button
          variant="secondary"
          isCompact
          icon="map"
          label={t('common.goToMap')}
          onPress={onOpenMap}
        />
      )}
    </Notice>
  );
}

interface ShortLinkStatusProps {
  /** Undefined while the link is being resolved. */
  errorCode: ApiErrorCode | undefined;
  onRetry: () => void;
}

export function ShortLinkStatus({ errorCode, onRetry }: ShortLinkStatusProps): ReactElement {
  const { t } = useTranslation();
  if (errorCode === undefined) {
    return (
      <View accessible aria-live="polite" aria-busy style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="smallBold" color={tones.neutral.text} style={styles.text}>
          {t('search.resolvingShortLink')}
        </Text>
      </View>
    );
  }
  return (
    <Notice
      tone="danger"
      icon={errorCode === 'network' ? 'wifi-off' : 'link-off'}
      message={errorCode === 'network' ? t('search.causes.short_link') : t(`errors.${errorCode}`)}
    >
      {errorCode !== 'link_not_allowed' && (
        <Button
          variant="secondary"
          isCompact
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 10 },
  stepNumber: { minWidth: 20 },
  text: { flex: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.notice,
    backgroundColor: tones.neutral.fill,
  },
});
