import { useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';

import type { ApiErrorCode } from '@/services/api.client';
import { useMapStore } from '@/stores/map.store';
import { useSearchStore } from '@/stores/search.store';
import { MIN_PARCEL_ZOOM } from '@/utils/map/camera';
import {
  type Interpretation,
  interpretForm,
  interpretResolvedLink,
} from '@/utils/search/interpretation';

import { useParcelLookup } from './useParcelLookup';
import { useShortLink } from './useShortLink';

/** Errors, tab changes and short-link requests wait this long after the last keystroke. */
const TYPING_DEBOUNCE_MS = 700;

interface SearchFormState {
  interpretation: Interpretation;
  shortLinkErrorCode: ApiErrorCode | undefined;
  retryShortLink: () => void;
  submit: () => void;
}

export function useSearchForm(): SearchFormState {
  const form = useSearchStore((state) => state.form);
  const isTyping = useSearchStore((state) => state.typingField !== null);
  const finishTyping = useSearchStore((state) => state.finishTyping);
  const { lookUp, openMap } = useParcelLookup();

  useEffect(() => {
    if (!isTyping) return;
    const timer = setTimeout(finishTyping, TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [form, isTyping, finishTyping]);

  const parsed = useMemo((): Interpretation => {
    const result = interpretForm(form);
    const isDeferred = isTyping && (result.status === 'invalid' || result.status === 'short_link');
    return isDeferred ? { status: 'incomplete' } : result;
  }, [form, isTyping]);

  const { targetUrl, errorCode, retry } = useShortLink(
    parsed.status === 'short_link' ? parsed.url : null,
  );
  const interpretation = useMemo(
    () => (targetUrl === undefined ? parsed : interpretResolvedLink(form.texts.link, targetUrl)),
    [parsed, form.texts.link, targetUrl],
  );

  function submit(): void {
    if (!('request' in interpretation)) {
      finishTyping();
      return;
    }
    Keyboard.dismiss();
    if (interpretation.status === 'point' && interpretation.approximation !== null) {
      useMapStore
        .getState()
        .showPoint(interpretation.request, { zoom: MIN_PARCEL_ZOOM, offerLookup: true });
      openMap();
    } else {
      lookUp(interpretation.request);
    }
  }

  return { interpretation, shortLinkErrorCode: errorCode, retryShortLink: retry, submit };
}
