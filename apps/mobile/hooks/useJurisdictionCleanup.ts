import { useEffect } from 'react';

import { useJurisdictionDocumentsStore } from '@/stores/jurisdiction-documents.store';
import { useJurisdictionStore } from '@/stores/jurisdiction.store';
import { useSessionStore } from '@/stores/session.store';

/**
 * Keeps the Jurisdiction module on the signed-in user, which removes the portal login on sign-out,
 * on account deletion and when another user signs in. It also runs at start, to finish a removal
 * that was interrupted and because the iOS keychain outlives an uninstall.
 */
export function useJurisdictionCleanup(): void {
  const isRestoring = useSessionStore((state) => state.status === 'restoring');
  const userId = useSessionStore((state) => state.account?.id ?? null);

  useEffect(() => {
    if (isRestoring) return;
    void useJurisdictionStore.getState().selectUser(userId);
    useJurisdictionDocumentsStore
      .getState()
      .selectUser(userId)
      .catch((error) => console.warn('Jurisdiction downloads could not be listed', error));
  }, [isRestoring, userId]);
}
