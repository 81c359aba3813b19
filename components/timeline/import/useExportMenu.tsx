import { mdiCalendarMonthOutline, mdiFileTableOutline, mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import { useExport } from '../../../hooks/import/useExport';
import { ActionMenu } from '../../ui/Dialog';

/** The page action that exports the timeline, and the choice of format that it opens. */
export function useExportMenu() {
  const [isOpen, setOpen] = useState(false);
  const save = useExport();
  const formats = [
    {
      label: 'Spreadsheet (CSV)',
      detail: 'Edit it, and import it again',
      icon: mdiFileTableOutline,
      onPress: () => save('csv'),
    },
    {
      label: 'Calendar (.ics)',
      detail: 'For Outlook, Google and Apple',
      icon: mdiCalendarMonthOutline,
      onPress: () => save('ics'),
    },
  ];
  return {
    action: { label: 'Export', icon: mdiTrayArrowUp, onPress: () => setOpen(true) },
    menu: isOpen && (
      <ActionMenu title="Export the timeline" actions={formats} onClose={() => setOpen(false)} />
    ),
  };
}
