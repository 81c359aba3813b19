import { useMemo } from 'react';
import { byName, contentsOf, filesByFolder, pathOf, treeOf, type Contents } from '../utils/files/folders';
import type { BookDocument, Folder } from '../utils/model/records';
import { matcher } from '../utils/words';
import { useBook, useRecords } from './useBook';

/** `place` is set on what a search found, and names the folder that it is in. */
export type Entry = { id: string; place?: string } & (
  { folder: Folder; files: BookDocument[] } | { document: BookDocument }
);

const NO_FILES: BookDocument[] = [];

/** Everything inside a folder, however deep. Null is the top level. */
export function useContents(folderId: string | null): Contents {
  const folders = useRecords('folders');
  const documents = useRecords('documents');
  return useMemo(() => contentsOf(treeOf(folders), documents, folderId), [folders, documents, folderId]);
}

/** A folder's folders and then its files, or with a query those of every folder that match it. */
export function useEntries(folderId: string | null, query: string): Entry[] {
  const folders = useBook((book) => book.folders);
  const documents = useRecords('documents');
  const filesIn = useMemo(() => filesByFolder(folders, documents), [folders, documents]);

  return useMemo(() => {
    const isSearch = query.trim() !== '';
    const matches = matcher(query);
    const isListed = (name: string, parentId: string | null) =>
      isSearch ? matches(name) : parentId === folderId;
    const placeOf = (parentId: string | null) =>
      isSearch && parentId ? pathOf(folders, parentId) : undefined;
    return [
      ...Object.values(folders)
        .filter(({ name, parentId }) => isListed(name, parentId))
        .sort(byName)
        .map((folder) => ({
          id: folder.id,
          place: placeOf(folder.parentId),
          folder,
          files: filesIn.get(folder.id) ?? NO_FILES,
        })),
      ...documents
        .filter((document) => isListed(document.name, document.folderId))
        .sort(byName)
        .map((document) => ({ id: document.id, place: placeOf(document.folderId), document })),
    ];
  }, [folders, documents, filesIn, folderId, query]);
}
