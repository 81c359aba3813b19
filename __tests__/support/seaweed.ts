import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { onPath } from './chromium';
import { eventually } from './client';
import { freePort } from './postgres';

const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** A throw-away SeaweedFS on loopback, which checks signatures as S3 does. `settings` point a server at it. */
async function startSeaweed() {
  const weed = onPath('weed');
  if (!weed) throw new Error("These tests need SeaweedFS's weed on the PATH. .ci/run installs it.");
  const folder = mkdtempSync(join(tmpdir(), 'production-book-s3-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = await Promise.all(PORT_FLAGS.map(freePort));
  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('s3.port')]}`;
  const child = spawn(
    weed,
    [
      ...['server', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', `-dir=${folder}`],
      ...['-s3', '-s3.ip.bind=127.0.0.1', '-s3.port.iceberg=0', `-s3.config=${join(folder, 's3.json')}`],
      ...['-master.volumeSizeLimitMB=256', '-volume.max=50', '-volume.minFreeSpace=100MiB'],
      ...['filer', 's3'].map((part) => `-${part}.localSocket=${join(folder, part)}.sock`),
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    { cwd: folder, stdio: 'ignore', env: { TMPDIR: folder } },
  );
  const exited = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }

  const s3 = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  async function call(method, path, body?) {
    const response = await s3.fetch(`${endpoint}/${path}`, { method, body });
    const text = await response.text();
    if (!response.ok && response.status !== 409) throw new Error(`${method} ${path}: ${text}`);
    return text;
  }

  async function newBucket(name) {
    await eventually(async () => {
      await call('PUT', name);
      await call('PUT', `${name}/ready`, 'ready');
      await call('DELETE', `${name}/ready`);
    }, 120_000);
    return {
      settings: {
        S3_ENDPOINT: endpoint,
        S3_BUCKET: name,
        S3_ACCESS_KEY_ID: KEYS.accessKeyId,
        S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
      },
      keys: async () =>
        [...(await call('GET', `${name}?list-type=2`)).matchAll(/<Key>(.+?)</g)].map(([, key]) => key),
    };
  }

  return { newBucket, stop };
}

/** One store for the tests of a file. Its fields are there once the tests run. */
export function seaweedForTests() {
  const store = {};
  beforeAll(async () => void Object.assign(store, await startSeaweed()));
  afterAll(() => store.stop?.());
  return store;
}
