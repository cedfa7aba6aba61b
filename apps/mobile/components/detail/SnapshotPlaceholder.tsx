import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import type { ParcelSnapshot } from '@/hooks/useParcelSnapshot';
import { radii, spacing } from '@/theme';

type SnapshotPlaceholderProps = Pick<ParcelSnapshot, 'status' | 'errorCode' | 'reload'>;

/** The whole screen for a parcel whose snapshot is still loading or cannot be opened. */
export function SnapshotPlaceholder({
  status,
  errorCode,
  reload,
}: SnapshotPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const cause = t(
    status === 'unreadable' ? 'parcel.missing.unreadable' : 'parcel.missing.notStored',
  );
  return (
    <Screen header={<ScreenHeader title={t('parcel.fields.parcelNumber')} />}>
      {status === 'loading' ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.skeletons}
        >
          <Skeleton height={220} radius={radii.summaryCard} />
          <Skeleton height={170} radius={radii.summaryCard} />
          <Skeleton height={170} radius={radii.card} />
        </View>
      ) : (
        <EmptyState
          icon="wrong-location"
          tone="neutral"
          title={t('parcel.missing.title')}
          message={`${cause} ${errorCode === 'not_found' ? t('parcel.missing.lookUpFirst') : t(`errors.${errorCode ?? 'internal_error'}`)}`}
          action={
            errorCode === 'not_found' ? undefined : { label: t('common.retry'), onPress: reload }
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
