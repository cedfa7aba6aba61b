import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';

import { ApiError, getErrorCode } from '@/services/api.client';
import { requestSignInCode, verifySignInCode } from '@/services/auth.service';
import { useSessionStore } from '@/stores/session.store';
import { extractSignInCode, parseEmail, SIGN_IN_CODE_LENGTH } from '@/utils/sign-in-input';

import { useCountdown } from './useCountdown';
import { useLocale } from './useLocale';

const RESEND_DELAY_SECONDS = 30;

export interface SignInForm {
  emailText: string;
  /** The address that the code went to; null during the address step. */
  recipient: string | null;
  code: string;
  error: string | null;
  pendingRequest: 'send' | 'verify' | null;
  resendDelaySeconds: number;
  changeEmailText(text: string): void;
  changeCode(text: string): void;
  /** Resolves to true when the e-mail was sent. */
  sendCode(): Promise<boolean>;
  submitCode(): void;
  returnToEmail(): void;
}

function describeError(error: unknown, t: TFunction): string {
  const code = getErrorCode(error);
  if (code === 'network') return t('auth.offline');
  if (code === 'rate_limited' && error instanceof ApiError && error.retryAfterSeconds !== null) {
    return t('auth.rateLimited', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }
  return t(`errors.${code}`);
}

export function useSignIn(): SignInForm {
  const { t, language } = useLocale();
  const [emailText, setEmailText] = useState(useSessionStore.getState().account?.email ?? '');
  const [recipient, setRecipient] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [pendingRequest, setPendingRequest] = useState<SignInForm['pendingRequest']>(null);
  const [resendDelaySeconds, startResendDelay] = useCountdown();
  // A code works once, so a retry after the account failed to load reuses its token.
  const verifiedToken = useRef<string | null>(null);

  async function sendCode(): Promise<boolean> {
    if (pendingRequest !== null) return false;
    const result = parseEmail(emailText);
    if (!result.ok) {
      setError(
        t(result.error === 'multiple_emails' ? 'auth.multipleEmails' : 'errors.invalid_email'),
      );
      return false;
    }
    setError(null);
    setPendingRequest('send');
    try {
      await requestSignInCode(result.email, language);
      verifiedToken.current = null;
      setRecipient(result.email);
      setCode('');
      startResendDelay(RESEND_DELAY_SECONDS);
      return true;
    } catch (requestError) {
      setError(describeError(requestError, t));
      return false;
    } finally {
      setPendingRequest(null);
    }
  }

  async function verifyCode(completeCode: string): Promise<void> {
    if (recipient === null) return;
    setError(null);
    setPendingRequest('verify');
    try {
      verifiedToken.current ??= await verifySignInCode(recipient, completeCode);
      await useSessionStore.getState().signIn(verifiedToken.current);
    } catch (requestError) {
      if (getErrorCode(requestError) === 'invalid_code') setCode('');
      setError(describeError(requestError, t));
    } finally {
      setPendingRequest(null);
    }
  }

  return {
    emailText,
    recipient,
    code,
    error,
    pendingRequest,
    resendDelaySeconds,
    sendCode,
    submitCode: () => void verifyCode(code),
    changeEmailText(text) {
      setEmailText(text);
      setError(null);
    },
    changeCode(text) {
      if (pendingRequest !== null) return;
      const digits = extractSignInCode(text);
      setCode(digits);
      setError(null);
      if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) void verifyCode(digits);
    },
    returnToEmail() {
      setRecipient(null);
      setError(null);
    },
  };
}
