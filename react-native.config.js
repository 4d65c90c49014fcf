const {existsSync} = require('node:fs');
const path = require('node:path');

// Firebase's iOS build phases fail without this file, so its pods are linked only when it exists.
const hasIosFirebaseConfig = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  dependencies: hasIosFirebaseConfig
    ? {}
    : {
        '@react-native-firebase/app': {platforms: {ios: null}},
        '@react-native-firebase/crashlytics': {platforms: {ios: null}},
      },
};
