import { folderChain } from '../book/folderChain';
import type { ById } from '../model/book';
import { LIMITS } from '../model/limits';
import type { BookDocument, Folder } from '../model/records';
import { alphabetically, count, listOf } from '../words';

export const TOP_LEVEL = 'Documents';

export const byName = (a: { name: string }, b: { name: string }): number => alphabetically(a.name, b.name);

/** The folders by their parent's id, with null for the top level. */
export type FolderTree = ReadonlyMap<string | null, Folder[]>;

export function treeOf(folders: Iterable<Folder>): FolderTree {
  const tree = new Map<string | null, Folder[]>();
  for (const folder of folders) {
    const siblings = tree.get(folder.parentId);
    if (siblings) siblings.push(folder);
    else tree.set(folder.parentId, [folder]);
  }
  return tree;
}

/** The folders inside one, a list for each level down. */
export function levelsBelow(tree: FolderTree, folderId: string | null): Folder[][] {
  const levels: Folder[][] = [];
  let level = tree.get(folderId) ?? [];
  while (level.length > 0 && levels.length < LIMITS.folderDepth) {
    levels.push(level);
    level = level.flatMap(({ id }) => tree.get(id) ?? []);
  }
  return levels;
}

export interface Contents {
  folders: Folder[];
  documents: BookDocument[];
}

/** Everything inside a folder, however deep. */
export function contentsOf(tree: FolderTree, documents: BookDocument[], folderId: string | null): Contents {
  const folders = levelsBelow(tree, folderId).flat();
  const ids = new Set([folderId, ...folders.map(({ id }) => id)]);
  return { folders, documents: documents.filter((document) => ids.has(document.folderId)) };
}

/** "2 folders and 5 files", or nothing when it is empty. */
export const describeContents = ({ folders, documents }: Contents): string =>
  listOf([
    ...(folders.length > 0 ? [count(folders.length, 'folder')] : []),
    ...(documents.length > 0 ? [count(documents.length, 'file')] : []),
  ]);

/** The files of each folder that has any, with those of the folders inside it. */
export function filesByFolder(folders: ById<Folder>, documents: BookDocument[]): Map<string, BookDocument[]> {
  const files = new Map<string, BookDocument[]>();
  for (const document of documents) {
    for (const { id } of folderChain(document.folderId, (above) => folders[above])) {
      if (!files.get(id)?.push(document)) files.set(id, [document]);
    }
  }
  return files;
}

/** "Catering / Menus" */
export const pathOf = (folders: ById<Folder>, folderId: string | null): string =>
  folderChain(folderId, (id) => folders[id])
    .reverse()
    .map(({ name }) => name)
    .join(' / ') || TOP_LEVEL;

/** Where something can be put. A folder that is being moved cannot go into itself. */
export function folderChoices(
  folders: ById<Folder>,
  moving?: string,
): { value: string | null; label: string }[] {
  const isOutside = ({ id }: Folder) =>
    !folderChain(id, (above) => folders[above]).some((one) => one.id === moving);
  const choices = Object.values(folders)
    .filter(isOutside)
    .map(({ id }) => ({ value: id, label: pathOf(folders, id) }))
    .sort((a, b) => alphabetically(a.label, b.label));
  return [{ value: null, label: TOP_LEVEL }, ...choices];
}
