import { isIncomingTextUrl } from '@/utils/search/incoming-url';

/**
 * Keeps the router away from shares and search links. `useIncomingLinks` handles those, because
 * their text has to outlast the sign-in screen.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isIncomingTextUrl(path)) {
    return path;
  }
  return initial ? '/' : null;
}
