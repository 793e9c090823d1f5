import { installAndBuild } from './shell.mjs';

await installAndBuild();
await import(new URL('../dist/server.mjs', import.meta.url).href);
