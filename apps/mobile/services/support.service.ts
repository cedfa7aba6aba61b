import type { SupportTicketResponse } from '@/types/api';
import type { UploadFile } from '@/types/upload';

import { apiClient } from './api.client';
import { getServices } from './registry';

// Three 5 MB images take two minutes at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;

export async function createSupportTicket(
  message: string,
  attachments: UploadFile[],
): Promise<SupportTicketResponse> {
  const form = new FormData();
  form.append('message', message);
  for (const attachment of attachments) {
    form.append('attachments', await getServices().createFormFile(attachment));
  }
  const response = await apiClient.post<SupportTicketResponse>('/support', form, {
    // Without it axios labels the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}
