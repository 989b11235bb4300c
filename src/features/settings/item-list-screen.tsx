import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import type { NamedItem } from '../../domain/lists/named-item';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';
import type { IconAppearance } from '../../ui/icon-tile';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

const ARCHIVED_APPEARANCE: IconAppearance = { icon: Archive, tone: 'note' };

interface ItemListScreenProps<Item> {
  title: string;
  addTitle: string;
  appearance: IconAppearance;
  emptyState: { title: string; message: string };
  items: readonly Item[];
  getSubtitle?: (item: Item) => string;
  /** `item` is undefined for a new item. */
  renderEditor: (item: Item | undefined, onClosed: () => void) => ReactNode;
}

/** Lists the user's symptoms, medications or presets, and opens an editor sheet for one of them. */
export function ItemListScreen<Item extends NamedItem>({
  title,
  addTitle,
  appearance,
  emptyState,
  items,
  getSubtitle,
  renderEditor,
}: ItemListScreenProps<Item>): ReactNode {
  const [editorRequest, setEditorRequest] = useState<{ item?: Item }>();
  const activeItems = items.filter((item) => !item.isArchived);
  const archivedItems = items.filter((item) => item.isArchived);

  function renderRow(item: Item): ReactNode {
    return (
      <ListRow
        key={item.id}
        {...(item.isArchived ? ARCHIVED_APPEARANCE : appearance)}
        title={item.name}
        subtitle={getSubtitle?.(item)}
        onPress={() => setEditorRequest({ item })}
      />
    );
  }

  return (
    <StackScreen
      title={title}
      footer={<Button title={addTitle} icon={Plus} onPress={() => setEditorRequest({})} />}
    >
      {activeItems.length > 0 ? (
        <ListCard>{activeItems.map(renderRow)}</ListCard>
      ) : (
        <EmptyState {...appearance} {...emptyState} />
      )}
      {archivedItems.length > 0 && (
        <>
          <SectionHeader title="Archived" />
          <ListCard>{archivedItems.map(renderRow)}</ListCard>
          <Footnote text="Archived items are hidden when you log, and stay in your history." />
        </>
      )}
      {editorRequest && renderEditor(editorRequest.item, () => setEditorRequest(undefined))}
    </StackScreen>
  );
}
