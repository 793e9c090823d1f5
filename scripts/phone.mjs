import { install, runOrExit } from './shell.mjs';

await install();
runOrExit('npx', ['expo', 'start', ...process.argv.slice(2)], { EXPO_NO_TELEMETRY: '1' });
