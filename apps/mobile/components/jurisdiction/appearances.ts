import type { IconName } from '@/components/ui';
import type { JurisdictionErrorCode } from '@/types/jurisdiction';

export const ERROR_APPEARANCES: Record<
  JurisdictionErrorCode,
  { icon: IconName; isRetryable: boolean }
> = {
  rejected: { icon: 'error-outline', isRetryable: false },
  session_expired: { icon: 'lock-clock', isRetryable: true },
  forbidden: { icon: 'block', isRetryable: false },
  timeout: { icon: 'hourglass-bottom', isRetryable: true },
  unreachable: { icon: 'cloud-off', isRetryable: true },
  invalid_response: { icon: 'report-problem', isRetryable: true },
  too_large: { icon: 'report-problem', isRetryable: false },
  storage: { icon: 'sd-card-alert', isRetryable: true },
};

export const KIND_APPEARANCES = {
  title: { icon: 'description', tone: 'violet' },
  plan: { icon: 'architecture', tone: 'info' },
} as const;
