import {useReducer, type ReactElement} from 'react';

import {DemoLogins} from './DemoLogins';
import './frame.css';
import {RecordedPushes} from './RecordedPushes';

export default function Frame(): ReactElement {
  const [launchCount, relaunchApp] = useReducer(count => count + 1, 0);
  return (
    <main>
      <div className="phone">
        <iframe key={launchCount} title="Rokad" src="/" />
      </div>
      <aside>
        <h1>Rokad preview</h1>
        <DemoLogins onSignIn={relaunchApp} />
        <RecordedPushes />
      </aside>
    </main>
  );
}
