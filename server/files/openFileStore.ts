import { join } from 'node:path';
import { coreSettings, readSettings, type Environment } from '../settings';
import type { FileStore } from './FileStore';
import { folderStore } from './folderStore';
import { s3Settings, s3Store } from './s3Store';

/** Any one S3 setting chooses the store, so that a missing one stops the start and no file goes astray. */
export const openFileStore = (env: Environment): FileStore =>
  Object.keys(s3Settings.fields).some((name) => name !== 'S3_REGION' && env[name]?.trim())
    ? s3Store(readSettings(s3Settings, env))
    : folderStore(join(coreSettings(env).DATA_DIR, 'files'));
