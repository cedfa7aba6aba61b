import { useEffect, useState } from 'react';

import { useConnectionStore } from '@/stores/connection.store';
import { useLookupStore } from '@/stores/lookup.store';
import { useSessionStore } from '@/stores/session.store';
import type { GeoBounds } from '@/types/api';

// Consecutive gestures cost one request.
const DEBOUNCE_MS = 150;

export interface LayerSource<Data> {
  fetchData: (bounds: GeoBounds, signal: AbortSignal) => Promise<Data>;
  /** Whether `data` from an earlier request also serves `bounds`. */
  coversBounds: (data: Data, bounds: GeoBounds) => boolean;
}

export interface LayerData<Data> {
  /** The latest response, which stays while the next one loads or fails. */
  data: Data | null;
  status: 'ready' | 'loading' | 'failed';
  reload: () => void;
}

/** Loads a map layer for `bounds`, aborting the request when they change. Null loads nothing. */
export function useLayerData<Data>(
  source: LayerSource<Data>,
  bounds: GeoBounds | null,
): LayerData<Data> {
  const [revision, setRevision] = useState(0);
  const [loaded, setLoaded] = useState<{ data: Data; bounds: GeoBounds; revision: number }>();
  const [failed, setFailed] = useState<{ bounds: GeoBounds; revision: number }>();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const isOffline = useConnectionStore((state) => state.isOffline);
  // A layer neither competes with a lookup for the connection nor delays its result on screen.
  const isPaused = useLookupStore((state) => state.lookup.phase === 'loading');

  const isCovered =
    bounds === null ||
    (loaded?.revision === revision &&
      (loaded.bounds === bounds || source.coversBounds(loaded.data, bounds)));
  const shouldFetch = !isCovered && isSignedIn && !isPaused;

  // `isOffline` is a dependency so that a failed request repeats when the connection returns.
  useEffect(() => {
    if (!shouldFetch) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      source.fetchData(bounds, controller.signal).then(
        (data) => controller.signal.aborted || setLoaded({ data, bounds, revision }),
        () => controller.signal.aborted || setFailed({ bounds, revision }),
      );
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [source, bounds, revision, shouldFetch, isOffline]);

  const hasFailed =
    !isSignedIn || isOffline || (failed?.bounds === bounds && failed.revision === revision);
  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return {
    data: loaded?.data ?? null,
    status: isCovered ? 'ready' : pendingStatus,
    reload: () => setRevision((current) => current + 1),
  };
}
