import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './FileStore';

async function sync(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function folderStore(folder: string): FileStore {
  return {
    async put(id, localPath) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await sync(localPath);
      await rename(localPath, join(folder, id));
      await sync(folder);
    },
    open: async (id) => (await open(join(folder, id), 'r')).createReadStream(),
    delete: (id) => rm(join(folder, id), { force: true }),
  };
}
