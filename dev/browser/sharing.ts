import type { Sharing } from '@/types/services';

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Stands in for the system share sheet: whatever is shared arrives as a download. */
export const browserSharing: Sharing = {
  async shareFile({ uri, fileName }) {
    downloadFile(uri, fileName);
  },

  async shareText(text) {
    downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'shared-text.txt');
  },
};
