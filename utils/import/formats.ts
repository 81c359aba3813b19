/** Everything that needs a file format's library. The app loads this one module, and only when it is used. */
export { toCsv } from './export/toCsv';
export { toIcs } from './export/toIcs';
export { checkImportSize, openFile, openText } from './openSource';
export { readSource } from './readSource';
