// Runs Expo's command line with no account, telemetry or version check, on any shell.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});
process.exit(status ?? 1);
