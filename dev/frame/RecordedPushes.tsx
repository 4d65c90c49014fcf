import {useEffect, useState, type ReactElement} from 'react';

import {getRecordedPushes, tapAlert} from '../platform/push';

export function RecordedPushes(): ReactElement {
  const [pushes, setPushes] = useState(getRecordedPushes);

  useEffect(() => {
    const refreshPushes = (): void => setPushes(getRecordedPushes());
    window.addEventListener('storage', refreshPushes);
    return () => window.removeEventListener('storage', refreshPushes);
  }, []);

  return (
    <section>
      <h2>System alerts</h2>
      {pushes.length === 0 && (
        <p>
          Alerts for the signed-in user appear here. Open a private window to
          act as a second user.
        </p>
      )}
      {[...pushes].reverse().map(({title, body, ref}) => (
        <button key={ref.notificationId} onClick={() => tapAlert(ref)}>
          <strong>{title}</strong>
          <span>{body}</span>
        </button>
      ))}
    </section>
  );
}
