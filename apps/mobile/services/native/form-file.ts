import type { CreateFormFile } from '@/types/upload';

/** React Native reads a `{uri, name, type}` part from disk, outside the JavaScript heap. */
export const nativeCreateFormFile: CreateFormFile = async ({ uri, name, type }) => ({
  uri,
  name,
  type,
});
