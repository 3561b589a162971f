import { useIsFocused } from 'expo-router';
import { useMemo, useRef, useState } from 'react';

import {
  countNewStories,
  filterStories,
  type Story,
  type StoryFilter,
} from '../../core/news/stories';
import { useStories, type HeadlineList, type Headlines } from './headlines';

/** A list that has settled after a pull can report a small positive offset. */
const MAX_TOP_OFFSET = 8;

export interface SteadyStories {
  stories: Story[];
  /** The response that `stories` comes from. */
  shownList: HeadlineList | undefined;
  /** Stories that a background refresh has loaded and `showLatest` would add. */
  newStoryCount: number;
  showLatest: () => void;
  /** Requests headlines whatever their age, and shows them if the list is then at its top. */
  refresh: () => Promise<void>;
  recordScrollOffset: (offset: number) => void;
}

/**
 * The filtered stories of a list that is being read. While the screen is focused and has rows, a
 * background refresh is held back until the reader asks for it.
 */
export function useSteadyStories(
  { query, stories: latestStories, now }: Headlines,
  filter: StoryFilter,
  searchText: string,
): SteadyStories {
  const isFocused = useIsFocused();
  const [shownList, setShownList] = useState(query.data);
  const scrollOffset = useRef(0);
  const shownStories = useStories(shownList, now);
  const stories = useMemo(
    () => filterStories(shownStories, filter, searchText),
    [shownStories, filter, searchText],
  );

  const isBehind = shownList !== query.data;
  if (isBehind && (!isFocused || stories.length === 0)) setShownList(query.data);

  return {
    stories,
    shownList,
    newStoryCount: isBehind
      ? countNewStories(filterStories(latestStories, filter, searchText), stories)
      : 0,
    showLatest: () => setShownList(query.data),
    async refresh() {
      const { data } = await query.refetch();
      if (scrollOffset.current <= MAX_TOP_OFFSET) setShownList(data);
    },
    recordScrollOffset(offset) {
      scrollOffset.current = offset;
    },
  };
}
