await import('./build.mjs');
// In this process, so that a signal reaches the server. It reads the same arguments.
await import(new URL('../dist/cli.mjs', import.meta.url).href);
