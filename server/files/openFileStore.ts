import { join } from 'node:path';
import { coreSettings, type Environment } from '../settings';
import type { FileStore } from './FileStore';
import { folderStore } from './folderStore';

export const openFileStore = (env: Environment): FileStore =>
  folderStore(join(coreSettings(env).DATA_DIR, 'files'));
