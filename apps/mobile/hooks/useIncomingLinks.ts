import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { getServices } from '@/services/registry';
import { useSearchStore } from '@/stores/search.store';
import { useSessionStore } from '@/stores/session.store';
import { getIncomingText } from '@/utils/search/incoming-url';

function receiveUrl(url: string | null): void {
  const text = url && getIncomingText(url);
  if (text) {
    useSearchStore.getState().receiveText(text);
    Linking.clearInitialURL();
  }
}

/** Opens Search with the text of a share or link, after sign-in if needed. It runs no query. */
export function useIncomingLinks(): void {
  const { useIncomingText } = getServices();
  const { text: sharedText, clear: clearShare } = useIncomingText();
  const [launchUrl] = useState(Linking.getLinkingURL);
  const hasAccount = useSessionStore((state) => state.account !== null);
  const hasIncomingText = useSearchStore((state) => state.hasIncomingText);

  useEffect(() => {
    receiveUrl(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, [launchUrl]);

  // The system keeps a share until it is cleared, even if the app restarts during sign-in.
  useEffect(() => {
    if (sharedText === null || !hasAccount) return;
    useSearchStore.getState().receiveText(sharedText);
    clearShare();
  }, [sharedText, clearShare, hasAccount]);

  useEffect(() => {
    if (!hasIncomingText || !hasAccount) return;
    useSearchStore.getState().acknowledgeIncomingText();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/search');
  }, [hasIncomingText, hasAccount]);
}
