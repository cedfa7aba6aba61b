import type { CreateFormFile } from '@/types/upload';

export const browserCreateFormFile: CreateFormFile = async ({ uri, name, type }) => {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
};
