import {useRequestCodeMutation} from '../../api';
import {usePreferences} from '../../hooks';
import {usePlatform} from '../../platform/PlatformContext';
import {reportIfRejected} from '../../services/errorReporting';
import {savePendingEmail} from '../../services/pendingSignInStorage';

/** Returns the function that e-mails a sign-in code in the language on screen. */
export function useSendCode(): (email: string) => Promise<void> {
  const [requestCode] = useRequestCodeMutation();
  const {language} = usePreferences();
  const {keyValueStorage, crashReporter} = usePlatform();
  return async email => {
    await requestCode({codeRequest: {email, language}}).unwrap();
    await reportIfRejected(
      crashReporter,
      savePendingEmail(keyValueStorage, email),
    );
  };
}
