import { useAttachmentById } from '../../hooks/useAttachment';
import { FileViewer } from '../documents/FileViewer';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';
import { UNAVAILABLE } from './Attachment';

export function AttachmentSheet({ id }: { id?: string }) {
  const file = useAttachmentById(id);
  if (file) return <FileViewer file={file} />;
  return (
    <Sheet title="Attachment" bare>
      <EmptyState icon={UNAVAILABLE.icon} title={UNAVAILABLE.name} text={UNAVAILABLE.detail} />
    </Sheet>
  );
}
