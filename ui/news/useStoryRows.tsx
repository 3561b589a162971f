import { useCallback, useState } from 'react';

import { addItem, removeItems } from '../../core/news/preferences';
import type { Story } from '../../core/news/stories';
import type { HeadlineSelection } from './HeadlineRow';
import { HeadlineSheet } from './HeadlineSheet';
import { StoryRow, type StoryLayout } from './StoryRow';

/**
 * Holds the expanded stories and the long-press sheet of one list. This state is not in the rows,
 * because a virtualized list recycles them. The caller renders `sheet` once.
 */
export function useStoryRows(now: number) {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [selection, setSelection] = useState<HeadlineSelection & { visible: boolean }>();

  const toggleStory = useCallback((id: string) => {
    setExpandedIds((ids) => (ids.includes(id) ? removeItems(ids, [id]) : addItem(ids, id)));
  }, []);
  const openSheet = useCallback(
    (selected: HeadlineSelection) => setSelection({ ...selected, visible: true }),
    [],
  );
  const renderStory = useCallback(
    (story: Story, layout: StoryLayout) => (
      <StoryRow
        story={story}
        now={now}
        layout={layout}
        isExpanded={expandedIds.includes(story.id)}
        onToggle={toggleStory}
        onLongPress={openSheet}
      />
    ),
    [expandedIds, now, openSheet, toggleStory],
  );

  // The selection outlives the dismissal, so that the sheet keeps its content while it fades.
  const sheet = selection && (
    <HeadlineSheet
      {...selection}
      onDismiss={() => setSelection({ ...selection, visible: false })}
    />
  );
  return { renderStory, sheet };
}
