import type { TFunction } from 'i18next';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui';
import { useCountdown } from '@/hooks/useCountdown';
import { useLocale } from '@/hooks/useLocale';
import type { LookupRequest } from '@/types/api';
import type { FailedLookup } from '@/types/lookup';
import { formatRequest } from '@/utils/map/lookup';

import { type Message, MessageContent } from './MessageContent';

interface FailureDescription extends Message {
  /** False when the server may have counted a result that never arrived. */
  isUncounted: boolean;
  action?: 'retry' | 'search' | 'sign_in';
}

interface FailureContentProps {
  lookup: FailedLookup;
  coversLaw1542: boolean;
  onSubmit: (request: LookupRequest) => void;
  onSearch: () => void;
  onSignIn: () => void;
  onClose: () => void;
}

function describeMissingParcel(
  request: LookupRequest,
  coversLaw1542: boolean,
  t: TFunction,
): FailureDescription {
  const common = { icon: 'search-off', tone: 'neutral', isUncounted: true } as const;
  const incompleteMap = t('lookup.failure.incompleteMap');
  if (request.method === 'designation') {
    const help = `${t('lookup.failure.checkDigits')} ${incompleteMap}`;
    return { ...common, title: t('lookup.failure.noDesignation'), help, action: 'search' };
  }
  const help = coversLaw1542
    ? incompleteMap
    : `${incompleteMap} ${t('lookup.failure.law1542NotCovered')}`;
  return { ...common, title: t('lookup.failure.noParcel'), help };
}

function describeFailure(
  { failure, request }: FailedLookup,
  coversLaw1542: boolean,
  t: TFunction,
): FailureDescription {
  switch (failure) {
    case 'no_parcel':
      return describeMissingParcel(request, coversLaw1542, t);
    case 'outside':
      return {
        icon: 'public-off',
        tone: 'warning',
        title: t('lookup.failure.outside'),
        help: t('lookup.failure.outsideHelp'),
        isUncounted: true,
      };
    case 'source_timeout':
    case 'source_unavailable':
      return {
        icon: failure === 'source_timeout' ? 'hourglass-bottom' : 'error-outline',
        tone: 'danger',
        title: t(`errors.${failure}`),
        help: t('lookup.failure.sourceHelp'),
        isUncounted: true,
        action: 'retry',
      };
    case 'rate_limited':
      return {
        icon: 'timer',
        tone: 'warning',
        title: t('lookup.failure.rateLimited'),
        help: t('lookup.failure.rateLimitedHelp'),
        isUncounted: true,
        action: 'retry',
      };
    case 'network':
      return {
        icon: 'cloud-off',
        tone: 'neutral',
        title: t('lookup.failure.offline'),
        help: t('lookup.failure.offlineHelp'),
        isUncounted: false,
        action: 'retry',
      };
    case 'unauthorized':
      return {
        icon: 'lock-outline',
        tone: 'warning',
        title: t('lookup.failure.expired'),
        help: t('lookup.failure.expiredHelp'),
        isUncounted: true,
        action: 'sign_in',
      };
    default:
      return {
        icon: 'error-outline',
        tone: 'danger',
        title: t('lookup.failure.generic'),
        help: t(`errors.${failure}`),
        isUncounted: false,
        action: 'retry',
      };
  }
}

export function FailureContent({
  lookup,
  coversLaw1542,
  onSubmit,
  onSearch,
  onSignIn,
  onClose,
}: FailureContentProps): ReactElement {
  const { t } = useLocale();
  const [seconds, startCountdown] = useCountdown();
  const delayRetry = useEffectEvent(startCountdown);
  useEffect(() => delayRetry(lookup.retryAfterSeconds ?? 0), [lookup]);
  const { action, ...message } = describeFailure(lookup, coversLaw1542, t);

  return (
    <MessageContent {...message} subject={formatRequest(lookup.request)} onClose={onClose}>
      {action === 'retry' && (
        <Button
          icon="refresh"
          label={seconds > 0 ? t('lookup.failure.retryIn', { seconds }) : t('common.retry')}
          isDisabled={seconds > 0}
          onPress={() => onSubmit(lookup.request)}
        />
      )}
      {action === 'search' && (
        <Button variant="secondary" label={t('lookup.goToSearch')} onPress={onSearch} />
      )}
      {action === 'sign_in' && <Button label={t('common.signInAgain')} onPress={onSignIn} />}
    </MessageContent>
  );
}
