import { useEffect, useState } from 'react';

import { type ApiErrorCode, getErrorCode } from '@/services/api.client';
import { resolveShortLink } from '@/services/links.service';

interface Resolution {
  url: string;
  targetUrl?: string;
  errorCode?: ApiErrorCode;
}

interface ShortLink extends Omit<Resolution, 'url'> {
  retry: () => void;
}

/** Resolves `url` through the server. Both fields are undefined until it answers for this `url`. */
export function useShortLink(url: string | null): ShortLink {
  const [lastResolution, setLastResolution] = useState<Resolution | null>(null);
  const resolution = lastResolution?.url === url ? lastResolution : null;
  const isPending = resolution === null;

  useEffect(() => {
    if (url === null || !isPending) return;
    const controller = new AbortController();
    const settle = (outcome: Omit<Resolution, 'url'>): void => {
      if (!controller.signal.aborted) setLastResolution({ url, ...outcome });
    };
    resolveShortLink(url, controller.signal).then(
      (targetUrl) => settle({ targetUrl }),
      (error) => settle({ errorCode: getErrorCode(error) }),
    );
    return () => controller.abort();
  }, [url, isPending]);

  return { ...resolution, retry: () => setLastResolution(null) };
}
