import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { IncomingText } from '@/types/services';

/** A map app can share a place's name and its link as separate payloads. */
function readSharedText(): string | null {
  const textPayloads = getSharedPayloads().filter(
    ({ shareType }) => shareType === 'text' || shareType === 'url',
  );
  return textPayloads.map(({ value }) => value).join('\n') || null;
}

/**
 * Reads the share at launch and on each return to the foreground. expo-sharing's own
 * `useIncomingShare` would also request every shared URL from the phone.
 */
export function useNativeIncomingText(): IncomingText {
  const [text, setText] = useState(readSharedText);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setText(readSharedText());
    });
    return () => subscription.remove();
  }, []);

  const clear = useCallback(() => {
    clearSharedPayloads();
    setText(null);
  }, []);

  return { text, clear };
}
