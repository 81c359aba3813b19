import { chmodSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { filesIn, ROOT, whenChanged } from './run.mjs';

export const buildServer = () =>
  whenChanged(
    'dist/.server-built',
    ['server', 'utils', 'package.json', 'scripts/buildServer.mjs'],
    async () => {
      const dist = join(ROOT, 'dist');
      for (const file of filesIn(dist))
        if (file.endsWith('.mjs') && !file.startsWith(join(dist, 'web'))) rmSync(file);
      const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
      const { build } = await import('esbuild');
      // Split, so that a command loads only what it uses.
      await build({
        absWorkingDir: ROOT,
        entryPoints: ['server/cli.ts'],
        outdir: dist,
        outExtension: { '.js': '.mjs' },
        bundle: true,
        splitting: true,
        // The rest is bundled: of date-fns' 300 modules a command would load all, and needs a few.
        external: Object.keys(dependencies),
        platform: 'node',
        format: 'esm',
        target: 'node20',
        banner: { js: '#!/usr/bin/env node' },
        logLevel: 'warning',
      });
      chmodSync(join(dist, 'cli.mjs'), 0o755);
    },
  );
