import {useState, type ReactElement} from 'react';

import {saveSession} from '../../src/services/sessionStorage';
import demoAccounts from '../demoAccounts.json';
import {createBrowserStorage, SECURE_STORAGE_PREFIX} from '../platform/storage';
import {requestToken} from '../requestToken';
import {SERVER_URL} from '../serverUrl';

export function DemoLogins({onSignIn}: {onSignIn(): void}): ReactElement {
  const [failure, setFailure] = useState<string | null>(null);
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);

  async function signIn(email: string): Promise<void> {
    // A second request would cancel the first one's sign-in code.
    if (pendingEmail !== null) {
      return;
    }
    setPendingEmail(email);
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
    setPendingEmail(null);
  }

  return (
    <section>
      <h2>Sign in as</h2>
      {demoAccounts.map(({email, description}) => (
        <button
          key={email}
          aria-busy={email === pendingEmail}
          onClick={() => signIn(email)}>
          <strong>{description}</strong>
          <span>{email}</span>
        </button>
      ))}
      {failure && <p role="alert">{failure}</p>}
      <p>
        To start your own business, enter any other address in the app. The
        terminal prints its code.
      </p>
    </section>
  );
}
