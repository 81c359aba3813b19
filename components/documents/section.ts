import type { SectionModule } from '../shell/SectionModule';
import { DocumentSheet } from './DocumentSheet';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentEditor, FolderEditor, NewFolderSheet } from './editors';
import { UploadSheet } from './UploadSheet';

export const documentsSection: SectionModule = {
  screen: () => DocumentsScreen,
  sheets: () => ({ view: DocumentSheet }),
  // The id of `upload` and of `new-folder` is the folder to put it in.
  editorSheets: () => ({
    upload: UploadSheet,
    edit: DocumentEditor,
    folder: FolderEditor,
    'new-folder': NewFolderSheet,
  }),
};
