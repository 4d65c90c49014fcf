import {useState, type ReactElement} from 'react';

import {saveSession} from '../../src/services/sessionStorage';
import demoAccounts from '../demoAccounts.json';
import {createBrowserStorage, SECURE_STORAGE_PREFIX} from '../platform/storage';
import {requestToken} from '../requestToken';
import {SERVER_URL} from '../serverUrl';

export function DemoLogins({onSignIn}: {onSignIn(): void}): ReactElement {
  const [failure, setFailure] = useState<string | null>(null);

  async function signIn(email: string): Promise<void> {
    try {
      const token = await requestToken(SERVER_URL, email);
      await saveSession(createBrowserStorage(SECURE_STORAGE_PREFIX), {
        token,
        serverUrl: SERVER_URL,
        userId: null,
        organizationId: null,
      });
      setFailure(null);
      onSignIn();
    } catch (error) {
      setFailure(`Could not sign in as ${email}. Is the API running? ${error}`);
    }
  }

  return (
    <section>
      <h2>Sign in as</h2>
      {demoAccounts.map(({email, description}) => (
        <button key={email} onClick={() => signIn(email)}>
          <strong>{email}</strong>
          {description}
        </button>
      ))}
      {failure && <p role="alert">{failure}</p>}
      <p>For any other address, the code is printed in the terminal.</p>
    </section>
  );
}
