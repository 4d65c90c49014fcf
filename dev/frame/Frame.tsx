import {useReducer, type ReactElement} from 'react';

import iconUrl from '../../assets/icon.svg';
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
        <header>
          <img src={iconUrl} alt="" />
          <h1>Rokad preview</h1>
        </header>
        <p>
          The phone app in a browser, with a demo business that hands cash to
          its staff. Files stand in for the camera.
        </p>
        <DemoLogins onSignIn={relaunchApp} />
        <RecordedPushes />
      </aside>
    </main>
  );
}
