import { useRef } from 'react';

import { showToast } from '@/components/ui';

type RunExportAction = (action: () => Promise<void>, failureMessage: string) => Promise<void>;

/** Runs one share or print at a time, since the system rejects a second, and reports a failure. */
export function useExportAction(): RunExportAction {
  const isRunning = useRef(false);

  return async (action, failureMessage) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action();
    } catch (error) {
      console.warn('Sharing or printing an export failed', error);
      showToast({ message: failureMessage, isError: true });
    } finally {
      isRunning.current = false;
    }
  };
}
