import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { FieldError, Icon, Text, Touchable } from '@/components/ui';
import type { AttachmentError } from '@/stores/support.store';
import { applyOpacity, colors, radii, sizes, spacing } from '@/theme';
import type { UploadFile } from '@/types/upload';
import { MAX_ATTACHMENT_COUNT, MAX_ATTACHMENT_MEGABYTES } from '@/utils/attachment';

const TILE_SIZE = 88;
const LIMITS = { limit: MAX_ATTACHMENT_COUNT, megabytes: MAX_ATTACHMENT_MEGABYTES };

interface AttachmentPickerProps {
  attachments: UploadFile[];
  error: AttachmentError | null;
  isPicking: boolean;
  isDisabled: boolean;
  onAdd: () => void;
  onRemove: (attachment: UploadFile) => void;
}

export function AttachmentPicker({
  attachments,
  error,
  isPicking,
  isDisabled,
  onAdd,
  onRemove,
}: AttachmentPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Text variant="smallBold">{t('support.attachments.label')}</Text>
      <View style={styles.tiles}>
        {attachments.map((attachment, index) => (
          <View key={attachment.name}>
            <Image
              accessible
              aria-label={t('support.attachments.image', { number: index + 1 })}
              source={{ uri: attachment.uri }}
              resizeMethod="resize"
              style={styles.tile}
            />
            <Touchable
              aria-label={t('support.attachments.remove', { number: index + 1 })}
              disabled={isDisabled}
              onPress={() => onRemove(attachment)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color={colors.textOnPrimary} />
              </View>
            </Touchable>
          </View>
        ))}
        {attachments.length < MAX_ATTACHMENT_COUNT && (
          <Touchable
            aria-label={t('support.attachments.addLabel')}
            aria-busy={isPicking}
            disabled={isDisabled}
            onPress={onAdd}
            style={[styles.tile, styles.addButton]}
          >
            {isPicking ? (
              <ActivityIndicator aria-hidden color={colors.primaryText} />
            ) : (
              <Icon name="add-photo-alternate" size={26} color={colors.primaryText} />
            )}
            <Text variant="captionBold" color={colors.primaryText}>
              {t('support.attachments.add')}
            </Text>
          </Touchable>
        )}
      </View>
      {error ? (
        <FieldError message={t(`support.attachments.errors.${error}`, LIMITS)} />
      ) : (
        <Text variant="caption" color={colors.textSecondary}>
          {t('support.attachments.hint', LIMITS)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.xs },
  tiles: { flexDirection: 'row', gap: 10 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.chipBorder,
    backgroundColor: colors.field,
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderStyle: 'dashed',
    borderColor: colors.dashedRule,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.scrim, 0.75),
  },
});
