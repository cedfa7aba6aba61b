import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Footer, Notice, Screen, ScreenHeader, Text, TextField } from '@/components/ui';
import { MAX_MESSAGE_LENGTH, useSupportStore } from '@/stores/support.store';
import { colors, spacing } from '@/theme';
import type { Account, SupportTicketResponse } from '@/types/api';
import { hasPrioritySupport } from '@/utils/plan';

import { AttachmentPicker } from './AttachmentPicker';

// The footer rides above the keyboard, and is this tall while it shows an error.
const ERROR_FOOTER_CLEARANCE = 190;

interface SupportFormProps {
  account: Account;
  onSent: (ticket: SupportTicketResponse) => void;
}

export function SupportForm({ account, onSent }: SupportFormProps): ReactElement {
  const { t } = useTranslation();
  const support = useSupportStore();
  const { draft, runningOperation, sendErrorCode, loadDraft } = support;
  useEffect(() => void loadDraft(), [loadDraft]);

  const { length } = draft.message.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  async function sendMessage(): Promise<void> {
    const ticket = await support.sendDraft();
    if (ticket !== null) onSent(ticket);
  }

  const footer = (
    <Footer>
      {sendErrorCode && (
        <Notice tone="danger" title={t('support.failed')} message={t(`errors.${sendErrorCode}`)} />
      )}
      <Button
        label={t('support.send')}
        icon="send"
        isLoading={runningOperation === 'send'}
        isDisabled={length === 0 || isTooLong || runningOperation === 'pick'}
        onPress={sendMessage}
      />
    </Footer>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('support.title')} />}
      footer={footer}
      keyboardClearance={sendErrorCode ? ERROR_FOOTER_CLEARANCE : undefined}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('support.heading')}
        </Text>
        <Text variant="small" color={colors.textSecondary}>
          {t('support.replyTo', { email: account.email })}
        </Text>
      </View>
      {hasPrioritySupport(account) && (
        <Notice
          tone="success"
          icon="bolt"
          title={t('support.priority.title')}
          message={t('support.priority.message')}
        />
      )}
      <TextField
        multiline
        label={t('support.messageLabel')}
        placeholder={t('support.messagePlaceholder')}
        value={draft.message}
        readOnly={runningOperation === 'send'}
        error={
          isTooLong ? t('support.messageTooLong', { length, limit: MAX_MESSAGE_LENGTH }) : null
        }
        onChangeText={support.setMessage}
        style={styles.message}
      />
      {support.hasDraftWriteFailed && (
        <Notice tone="warning" message={t('support.draftNotSaved')} />
      )}
      <AttachmentPicker
        attachments={draft.attachments}
        error={support.attachmentError}
        isPicking={runningOperation === 'pick'}
        isDisabled={runningOperation !== null}
        onAdd={support.addAttachments}
        onRemove={support.removeAttachment}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
  message: { height: 160, paddingRight: spacing.sm },
});
