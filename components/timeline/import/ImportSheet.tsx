import { useState } from 'react';
import { useImportedSheets } from '../../../hooks/import/useImportedSheets';
import { useImportFile } from '../../../hooks/import/useImportFile';
import { useCanEdit } from '../../../hooks/useBook';
import { Banner } from '../../ui/Banner';
import { Sheet } from '../../ui/Sheet';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { ChooseSource } from './ChooseSource';
import { ImportPreview } from './ImportPreview';

function Import() {
  const imported = useImportedSheets();
  const source = useImportFile(imported);
  const [pasted, setPasted] = useState('');
  const { dialog, leave } = useLeaveGuard(source.file !== null || pasted.trim() !== '');
  return (
    <>
      {source.file ? (
        <ImportPreview file={source.file} source={source} imported={imported} onDone={() => leave()} />
      ) : (
        <Sheet title="Import" size="wide">
          <ChooseSource source={source} imported={imported} pasted={pasted} onPasted={setPasted} />
        </Sheet>
      )}
      {dialog}
    </>
  );
}

export function ImportSheet() {
  if (useCanEdit('timeline')) return <Import />;
  return (
    <Sheet title="Import">
      <Banner text="Only people who can edit the timeline can import into it." />
    </Sheet>
  );
}
