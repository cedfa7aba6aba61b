import { create } from 'zustand';

import type { SearchMethod } from '@/utils/geo';
import {
  clearMethod,
  EMPTY_FORM,
  isKeystroke,
  routeText,
  type SearchField,
  type SearchForm,
  setFieldText,
} from '@/utils/search/form';

import { onUserChange } from './session.store';

interface SearchStore {
  form: SearchForm;
  /** The field with keystrokes that `finishTyping` has not handled yet. */
  typingField: SearchField | null;
  /** True from the arrival of outside text until the Search screen has been opened for it. */
  hasIncomingText: boolean;
  selectMethod(method: SearchMethod): void;
  /** Takes a field's new text. A paste may select another tab at once; a keystroke never does. */
  changeText(field: SearchField, text: string): void;
  pasteText(field: SearchField, text: string): void;
  /** Treats the typed text as complete, which may select another tab. */
  finishTyping(): void;
  clearTexts(): void;
  /** Fills the form with text from outside the Search screen. It runs no query. */
  receiveText(text: string): void;
  acknowledgeIncomingText(): void;
}

const INITIAL_STATE = { form: EMPTY_FORM, typingField: null, hasIncomingText: false };

export const useSearchStore = create<SearchStore>((set, get) => ({
  ...INITIAL_STATE,

  selectMethod(method) {
    set({ form: { ...get().form, method }, typingField: null });
  },

  changeText(field, text) {
    const { form, pasteText } = get();
    if (isKeystroke(form.texts[field], text)) {
      set({ form: setFieldText(form, field, text), typingField: field });
    } else {
      pasteText(field, text);
    }
  },

  pasteText(field, text) {
    set({ form: routeText(get().form, field, text), typingField: null });
  },

  finishTyping() {
    const { form, typingField } = get();
    if (typingField === null) return;
    const text = form.texts[typingField];
    set({
      form: routeText(setFieldText(form, typingField, ''), typingField, text),
      typingField: null,
    });
  },

  clearTexts() {
    set({ form: clearMethod(get().form), typingField: null });
  },

  receiveText(text) {
    get().pasteText('coords', text);
    set({ hasIncomingText: true });
  },

  acknowledgeIncomingText() {
    set({ hasIncomingText: false });
  },
}));

// Text that arrives before sign-in stays for the user who signs in.
onUserChange((_userId, previousUserId) => {
  if (previousUserId !== null) useSearchStore.setState(INITIAL_STATE);
});
