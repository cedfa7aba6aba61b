import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { FileLocation } from '@/types/services';
import type { UploadFile } from '@/types/upload';
import type { DecodedImage } from '@/utils/attachment';

import { getServices } from './registry';
import { getUserDirectory, getUserKey } from './user-data';

export interface SupportDraft {
  message: string;
  attachments: UploadFile[];
}

// The record holds no URI, because iOS moves the app's container on every update.
const draftRecordSchema = v.object({
  schemaVersion: v.literal(1),
  message: v.string(),
  attachments: v.array(v.object({ name: v.string(), type: v.string() })),
});

function getDraftKey(userId: string): string {
  return getUserKey(userId, 'support-draft');
}

function getAttachmentLocation(userId: string, name: string): FileLocation {
  return { root: 'documents', path: `${getUserDirectory(userId)}/support/${name}` };
}

export async function readDraft(userId: string): Promise<SupportDraft | null> {
  const json = await AsyncStorage.getItem(getDraftKey(userId));
  if (json === null) return null;
  const record = v.parse(draftRecordSchema, JSON.parse(json));
  const attachments: UploadFile[] = [];
  for (const { name, type } of record.attachments) {
    const uri = await getServices().files.getUri(getAttachmentLocation(userId, name));
    if (uri !== null) attachments.push({ uri, name, type });
  }
  return { message: record.message, attachments };
}

export function writeDraft(userId: string, { message, attachments }: SupportDraft): Promise<void> {
  const record: v.InferOutput<typeof draftRecordSchema> = {
    schemaVersion: 1,
    message,
    attachments: attachments.map(({ name, type }) => ({ name, type })),
  };
  return AsyncStorage.setItem(getDraftKey(userId), JSON.stringify(record));
}

export async function writeAttachment(userId: string, image: DecodedImage): Promise<UploadFile> {
  const name = `image-${Math.random().toString(36).slice(2, 10)}.${image.extension}`;
  const uri = await getServices().files.write(getAttachmentLocation(userId, name), image.bytes);
  return { uri, name, type: image.mimeType };
}

export function removeAttachmentFile(userId: string, { name }: UploadFile): Promise<void> {
  return getServices().files.remove(getAttachmentLocation(userId, name));
}
