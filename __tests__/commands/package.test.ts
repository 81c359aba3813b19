import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { bin, dependencies, version } from '../../package.json';
import { packages } from '../../package-lock.json';
import { client, newEvent, pdf, uploadForm } from '../support/client';
import { installations } from '../support/installations';
import { runProgram, startProgram } from '../support/program';

const { folder, stopLater } = installations();

/** The packed tarball beside only its declared dependencies, which are linked so that no registry is needed. */
function installPacked() {
  const project = folder();
  // Without scripts, since the build is there already and other tests are running it.
  const staged = folder();
  execFileSync('cp', ['-r', 'dist', staged]);
  const { scripts, ...manifest } = JSON.parse(readFileSync('package.json', 'utf8'));
  writeFileSync(join(staged, 'package.json'), JSON.stringify(manifest));
  execFileSync('npm', ['pack', '--silent', '--offline', '--pack-destination', project], { cwd: staged });
  execFileSync('tar', ['-xzf', readdirSync(project)[0]], { cwd: project });
  for (const name of Object.keys(dependencies)) {
    const link = join(project, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link);
  }
  return join(project, 'package');
}

test('the packed command serves the API and the web app, with only its declared dependencies', async () => {
  const installed = installPacked();
  const program = join(installed, bin['production-book']);
  expect((await runProgram(['--version'], { program })).stdout).toBe(`${version}\n`);

  const { url } = stopLater(await startProgram({}, [], program));
  const page = await client(url).send('GET', '/');
  const [, script] = /<script src="([^"]+)"/.exec(page.text);
  expect((await client(url).send('GET', script)).headers.get('content-type')).toContain('javascript');
  const { owner, path } = await newEvent(url);
  expect(await owner.post(`${path}/documents`, uploadForm('a.pdf', pdf()))).toHaveProperty('fileId');

  // Also those of the parts that load only when they are used.
  const imported = readdirSync(dirname(program))
    .filter((name) => name.endsWith('.mjs'))
    .map((name) => readFileSync(join(dirname(program), name), 'utf8'))
    .flatMap((code) => [
      ...code.matchAll(/(?:^(?:import|\}) .*?|import\()"(?!node:)((?:@[\w-]+\/)?\w[\w.-]*)/gm),
    ])
    .map(([, name]) => name);
  expect(imported).toEqual(expect.arrayContaining(['fastify', 'pg', 'nodemailer']));
  expect(imported.filter((name) => !(name in dependencies))).toEqual([]);
}, 120_000);

test('installing it brings in neither Expo nor React', () => {
  const installed = Object.keys(packages).filter(
    (name) => !packages[name].dev && !packages[name].devOptional,
  );
  expect(installed).toContain('node_modules/fastify');
  expect(installed.filter((name) => /node_modules\/@?(expo|react)(\b|$)/.test(name))).toEqual([]);
});
