import {useCallback, useEffect, useState} from 'react';

import {usePlatform} from '../../platform/PlatformContext';
import {reportIfRejected} from '../../services/errorReporting';
import {
  deletePendingEmail,
  loadPendingEmail,
} from '../../services/pendingSignInStorage';

interface SignInStep {
  email: string;
  isCodeSent: boolean;
  showEmailStep(): void;
  showCodeStep(email: string): void;
}

/** Resumes at the code step, because the system may end the app while the user reads their mail. */
export function useSignInStep(): SignInStep {
  const {keyValueStorage, crashReporter} = usePlatform();
  const [step, setStep] = useState({email: '', isCodeSent: false});

  const showCodeStep = useCallback(
    (email: string) => setStep({email, isCodeSent: true}),
    [],
  );

  const showEmailStep = useCallback(() => {
    setStep(({email}) => ({email, isCodeSent: false}));
    reportIfRejected(crashReporter, deletePendingEmail(keyValueStorage));
  }, [crashReporter, keyValueStorage]);

  useEffect(() => {
    reportIfRejected(crashReporter, loadPendingEmail(keyValueStorage)).then(
      email => email && showCodeStep(email),
    );
  }, [crashReporter, keyValueStorage, showCodeStep]);

  return {...step, showEmailStep, showCodeStep};
}
