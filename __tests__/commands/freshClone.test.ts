import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { scripts } from '../../package.json';

test.each(['start', 'test', 'build', 'bench'])('npm run %s installs before it loads any package', (name) => {
  const clone = mkdtempSync(join(tmpdir(), 'production-book-'));
  for (const path of ['scripts', 'package.json', 'package-lock.json'])
    cpSync(path, join(clone, path), { recursive: true });
  // A real install needs the registry, so this one ends the run.
  writeFileSync(join(clone, 'npm'), '#!/bin/sh\necho "npm $1"\nexit 7\n', { mode: 0o755 });
  const { status, stdout } = spawnSync(process.execPath, scripts[name].split(' ').slice(1), {
    cwd: clone,
    env: { PATH: clone + delimiter + dirname(process.execPath) },
    encoding: 'utf8',
  });
  rmSync(clone, { recursive: true });
  expect({ status, stdout }).toEqual({ status: 7, stdout: 'npm ci\n' });
});
