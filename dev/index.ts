/* eslint-disable @typescript-eslint/no-require-imports -- The native adapters throw on import in a browser. */
if (process.env.EXPO_OS === 'web') require('./browser/main');
else require('./phoneMain');
