import type {ReactElement} from 'react';

import App from '../App';
import {browserPlatform} from './platform';

export default function BrowserApp(): ReactElement {
  return <App platform={browserPlatform} />;
}
