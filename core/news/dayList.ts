import { getIstDayStart, toEpochMs } from '../time';
import type { Story } from './stories';

export type DayListItem =
  | { kind: 'day'; key: string; dayStart: number }
  | {
      kind: 'story';
      key: string;
      story: Story;
      isNewest: boolean;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    };

/** Flattens `stories`, which are newest first, into rows with a heading before each IST day. */
export function buildDayList(stories: Story[], now: number): DayListItem[] {
  // The phone's clock can be behind the server's; a story is never listed under tomorrow.
  const dayStarts = stories.map(({ lead }) =>
    getIstDayStart(Math.min(toEpochMs(lead.publishedAt), now)),
  );
  return stories.flatMap((story, index): DayListItem[] => {
    const dayStart = dayStarts[index] ?? now;
    const isFirstOfDay = dayStart !== dayStarts[index - 1];
    const isLastOfDay = dayStart !== dayStarts[index + 1];
    const row: DayListItem = {
      kind: 'story',
      key: story.id,
      story,
      isNewest: index === 0,
      isFirstOfDay,
      isLastOfDay,
    };
    return isFirstOfDay ? [{ kind: 'day', key: `day-${dayStart}`, dayStart }, row] : [row];
  });
}
