// Runs the checks of expo-doctor that need no network. It has no offline mode, so it is given no `fetch`:
// the peer check then reads the installed SDK's own list, and the schema check is reported as not run.
globalThis.fetch = () =>
  Promise.reject(new Error('fetch failed', { cause: 'Not run: this check is online only.' }));

Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_DOCTOR_ENABLE_DIRECTORY_CHECK: '0',
  EXPO_DOCTOR_WARN_ON_NETWORK_ERRORS: '1',
  // It reads the errors of `npm explain`, which `npm run -s` would silence.
  npm_config_loglevel: 'error',
  npm_config_update_notifier: 'false',
});

await import('expo-doctor/build/index.js');
