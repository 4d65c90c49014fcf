import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {toApiError, useVerifyCodeMutation} from '../../api';
import {useToast} from '../../components';
import {useSignIn} from '../../hooks';
import {CODE_LENGTH, parseCodeInput} from './signInCode';
import {useCountdown} from './useCountdown';
import {useSendCode} from './useSendCode';

const RESEND_DELAY_SECONDS = 30;
const REFUSAL_CODES = ['invalid_code', 'too_many_attempts'];

interface CodeEntry {
  code: string;
  error: unknown;
  isVerifying: boolean;
  resendDelaySeconds: number;
  /** Verifies the code as soon as it is complete. */
  changeCode(text: string): void;
  /** Present after a failure that says nothing about the code, such as a timeout. */
  retry?: () => Promise<void>;
  resend(): Promise<void>;
}

export function useCodeEntry(email: string): CodeEntry {
  const {t} = useTranslation('auth');
  const [verifyCode] = useVerifyCodeMutation();
  const sendCode = useSendCode();
  const signIn = useSignIn();
  const showToast = useToast();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [isVerifying, setIsVerifying] = useState(false);
  // A code works once, so a retry after a keychain failure needs the same token.
  const tokenRef = useRef<string>(undefined);

  async function verify(completeCode: string): Promise<void> {
    setError(undefined);
    setIsVerifying(true);
    try {
      const codeVerification = {email, code: completeCode};
      tokenRef.current ??= (
        await verifyCode({codeVerification}).unwrap()
      ).token;
      await signIn(tokenRef.current);
    } catch (failure) {
      const errorCode = toApiError(failure).code;
      if (REFUSAL_CODES.includes(errorCode)) {
        setCode('');
      }
      if (errorCode === 'too_many_attempts') {
        countdown.restart(0);
      }
      setError(failure);
    } finally {
      setIsVerifying(false);
    }
  }

  function changeCode(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) {
      verify(nextCode);
    }
  }

  async function resend(): Promise<void> {
    setError(undefined);
    setCode('');
    try {
      await sendCode(email);
      countdown.restart(RESEND_DELAY_SECONDS);
      showToast(t('code.resent'), 'success');
    } catch (failure) {
      setError(failure);
    }
  }

  const canRetry = error !== undefined && code.length === CODE_LENGTH;
  return {
    code,
    error,
    isVerifying,
    resendDelaySeconds: countdown.remainingSeconds,
    changeCode,
    retry: canRetry ? () => verify(code) : undefined,
    resend,
  };
}
