// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/platform/native';

// Created outside React, so that crashes and alert taps are handled before the first render.
const nativePlatform = createNativePlatform();

function Root() {
  return <App platform={nativePlatform} />;
}

AppRegistry.registerComponent(appName, () => Root);
