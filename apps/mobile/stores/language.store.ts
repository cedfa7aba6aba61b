import { i18n } from '@/i18n';
import { updateAccountLanguage } from '@/services/account.service';
import type { Language } from '@/types/api';

import { createOutboxStore } from './outbox';
import { useSessionStore } from './session.store';

/** The language that the user chose and the server has not stored yet. */
export const useLanguageStore = createOutboxStore<Language>('language', async (language) => {
  await updateAccountLanguage(language);
  const { account, setAccount } = useSessionStore.getState();
  if (account !== null) setAccount({ ...account, language });
});

/** An unsent choice overrides the account's language. Sign-out keeps the current language. */
function applyLanguage(): void {
  const language =
    useLanguageStore.getState().pendingValue ?? useSessionStore.getState().account?.language;
  if (language !== undefined && language !== i18n.language) void i18n.changeLanguage(language);
}

useLanguageStore.subscribe(applyLanguage);
useSessionStore.subscribe(applyLanguage);
