import { mdiCloudCheckOutline, mdiRefresh, mdiTrashCanOutline } from '@mdi/js';
import { discard, retry, useOutbox } from '../../hooks/useOutbox';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { Column } from '../ui/layout';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

export function UnsentSheet() {
  const items = useOutbox();
  return (
    <Sheet title="Not sent yet" bare>
      {items.length === 0 ? (
        <EmptyState icon={mdiCloudCheckOutline} title="Nothing is waiting" />
      ) : (
        <Column fill style={{ padding: 16 }}>
          <GroupedList
            entries={items}
            renderRow={(item) => (
              <Row
                title={item.label}
                detail={item.failure === null ? 'Pending' : `Failed: ${item.failure}`}
                after={
                  item.failure !== null && (
                    <>
                      <IconButton
                        label={`Try again: ${item.label}`}
                        icon={mdiRefresh}
                        onPress={() => retry(item)}
                      />
                      <IconButton
                        label={`Discard: ${item.label}`}
                        icon={mdiTrashCanOutline}
                        tone="danger"
                        onPress={() => discard(item)}
                      />
                    </>
                  )
                }
              />
            )}
          />
        </Column>
      )}
    </Sheet>
  );
}
