const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Resolves gesture-handler's entry points through their `react-native` field,
 * as Metro does. The worklets plugin cannot process its CommonJS build.
 */
module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    request.startsWith('react-native-gesture-handler')
      ? {
          ...options,
          packageFilter: manifest => ({
            ...manifest,
            main: manifest['react-native'] ?? manifest.main,
          }),
        }
      : options,
  );
