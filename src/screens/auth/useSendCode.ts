import {useRequestCodeMutation} from '../../api';
import {usePreferences} from '../../hooks';

/** Returns the function that e-mails a sign-in code in the language on screen. */
export function useSendCode(): (email: string) => Promise<unknown> {
  const [requestCode] = useRequestCodeMutation();
  const {language} = usePreferences();
  return email => requestCode({codeRequest: {email, language}}).unwrap();
}
