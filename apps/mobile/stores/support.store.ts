import { create } from 'zustand';

import { type ApiErrorCode, getErrorCode } from '@/services/api.client';
import { pickImages } from '@/services/image-picker.service';
import {
  readDraft,
  removeAttachmentFile,
  type SupportDraft,
  writeAttachment,
  writeDraft,
} from '@/services/support-draft.service';
import { createSupportTicket } from '@/services/support.service';
import type { SupportTicketResponse } from '@/types/api';
import type { UploadFile } from '@/types/upload';
import { MAX_ATTACHMENT_COUNT } from '@/utils/attachment';

import { onUserChange, useSessionStore } from './session.store';

export const MAX_MESSAGE_LENGTH = 4000;

export type AttachmentError = 'tooLarge' | 'unsupportedType' | 'tooMany' | 'unreadable';

interface SupportState {
  draft: SupportDraft;
  hasDraftWriteFailed: boolean;
  runningOperation: 'pick' | 'send' | null;
  attachmentError: AttachmentError | null;
  sendErrorCode: ApiErrorCode | null;
  /** Loads the stored draft, unless one is already in memory. */
  loadDraft(): Promise<void>;
  setMessage(message: string): void;
  addAttachments(): Promise<void>;
  removeAttachment(attachment: UploadFile): void;
  /** Returns the ticket and clears the draft, or returns null and keeps it. */
  sendDraft(): Promise<SupportTicketResponse | null>;
}

const EMPTY_DRAFT: SupportDraft = { message: '', attachments: [] };

function getUserId(): string | undefined {
  return useSessionStore.getState().account?.id;
}

function logStorageError(error: unknown): void {
  console.warn('Support draft storage failed', error);
}

export const useSupportStore = create<SupportState>((set, get) => {
  /** Applies and stores `changes`, and deletes the files of the attachments that they drop. */
  function updateDraft(changes: Partial<SupportDraft>): void {
    const userId = getUserId();
    if (userId === undefined) return;
    const previousDraft = get().draft;
    const draft = { ...previousDraft, ...changes };
    set({ draft });
    writeDraft(userId, draft).then(
      () => set({ hasDraftWriteFailed: false }),
      () => set({ hasDraftWriteFailed: true }),
    );
    previousDraft.attachments
      .filter((attachment) => !draft.attachments.includes(attachment))
      .forEach((attachment) => removeAttachmentFile(userId, attachment).catch(logStorageError));
  }

  async function attachPickedImages(userId: string): Promise<void> {
    const getFreeSlotCount = () => MAX_ATTACHMENT_COUNT - get().draft.attachments.length;
    for (const image of await pickImages(getFreeSlotCount())) {
      if (!image.ok) {
        set({ attachmentError: image.error });
      } else if (getFreeSlotCount() === 0) {
        set({ attachmentError: 'tooMany' });
      } else {
        const attachment = await writeAttachment(userId, image.value);
        if (userId !== getUserId()) return;
        updateDraft({ attachments: [...get().draft.attachments, attachment] });
      }
    }
  }

  return {
    draft: EMPTY_DRAFT,
    hasDraftWriteFailed: false,
    runningOperation: null,
    attachmentError: null,
    sendErrorCode: null,

    async loadDraft() {
      const userId = getUserId();
      if (userId === undefined) return;
      const draft = await readDraft(userId).catch(logStorageError);
      if (draft && userId === getUserId() && get().draft === EMPTY_DRAFT) set({ draft });
    },

    setMessage: (message) => updateDraft({ message }),

    async addAttachments() {
      const userId = getUserId();
      if (userId === undefined || get().runningOperation !== null) return;
      set({ runningOperation: 'pick', attachmentError: null });
      await attachPickedImages(userId).catch(() => set({ attachmentError: 'unreadable' }));
      set({ runningOperation: null });
    },

    removeAttachment(attachment) {
      set({ attachmentError: null });
      updateDraft({ attachments: get().draft.attachments.filter((item) => item !== attachment) });
    },

    async sendDraft() {
      const { draft, runningOperation } = get();
      if (runningOperation !== null) return null;
      set({ runningOperation: 'send', attachmentError: null, sendErrorCode: null });
      try {
        const ticket = await createSupportTicket(draft.message.trim(), draft.attachments);
        updateDraft(EMPTY_DRAFT);
        return ticket;
      } catch (error) {
        set({ sendErrorCode: getErrorCode(error) });
        return null;
      } finally {
        set({ runningOperation: null });
      }
    },
  };
});

onUserChange(() => useSupportStore.setState(useSupportStore.getInitialState()));
