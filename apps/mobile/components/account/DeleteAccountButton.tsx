import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice, showToast } from '@/components/ui';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import { ApiError, type ApiErrorCode } from '@/services/api.client';
import { useSessionStore } from '@/stores/session.store';

export function DeleteAccountButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const eraseAccount = useSessionStore((state) => state.eraseAccount);
  const manageSubscription = useManageSubscription();
  const [status, setStatus] = useState<'closed' | 'confirming' | 'deleting'>('closed');
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);

  function openDialog(): void {
    setErrorCode(null);
    setStatus('confirming');
  }

  async function deleteAccount(): Promise<void> {
    setErrorCode(null);
    setStatus('deleting');
    try {
      await eraseAccount();
      showToast({ message: t('account.deletion.done') });
    } catch (error) {
      if (error instanceof ApiError) {
        setErrorCode(error.code);
        setStatus('confirming');
      } else {
        // The server has deleted the account, and this screen is gone with the session.
        showToast({ message: t('account.deletion.deviceFailed'), isError: true });
      }
    }
  }

  return (
    <>
      <Button variant="dangerLink" label={t('account.deletion.action')} onPress={openDialog} />
      <ConfirmDialog
        isOpen={status !== 'closed'}
        isDestructive
        isLoading={status === 'deleting'}
        title={t('account.deletion.title')}
        message={t('account.deletion.message', { email })}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.keep')}
        onConfirm={deleteAccount}
        // A request in flight cannot be taken back.
        onCancel={() => status === 'confirming' && setStatus('closed')}
      >
        <Notice
          tone="warning"
          icon="credit-card"
          title={t('account.deletion.subscriptionTitle')}
          message={t('account.deletion.subscriptionMessage')}
        >
          <Button
            variant="secondary"
            isCompact
            trailingIcon="open-in-new"
            label={t('account.deletion.manage')}
            onPress={manageSubscription}
          />
        </Notice>
        {errorCode && (
          <Notice
            tone="danger"
            title={t('account.deletion.failed')}
            message={t(`errors.${errorCode}`)}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
