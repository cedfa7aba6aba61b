import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, showToast } from '@/components/ui';
import { useSessionStore } from '@/stores/session.store';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSessionStore((state) => state.signOut);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    signOut().catch(() => showToast({ message: t('errors.internal_error'), isError: true }));
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
