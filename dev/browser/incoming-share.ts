import { useCallback, useEffect, useState } from 'react';

import type { IncomingText } from '@/types/services';

/** Stands in for the share sheet: call `shareToLindero('text')` from the browser console. */
export function useBrowserIncomingText(): IncomingText {
  const [text, setText] = useState<string | null>(null);
  useEffect(() => {
    Object.assign(globalThis, { shareToLindero: setText });
  }, []);
  const clear = useCallback(() => setText(null), []);
  return { text, clear };
}
