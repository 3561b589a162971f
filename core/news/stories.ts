import type { Schemas } from '../api/types';
import { HOUR_MS, toEpochMs } from '../time';
import { createSearchMatcher, createWordMatcher } from './textMatching';

export type Headline = Schemas['Headline'];
export type Topic = NonNullable<Headline['topic']>;

export const TOP_STORY_COUNT = 5;
const MAX_HEADLINE_AGE_MS = 72 * HOUR_MS;
/** A notice of tomorrow's disruption is current until tomorrow ends. */
const MAX_LEADING_DISRUPTION_AGE_MS = 48 * HOUR_MS;

/** The reports of one event. */
export interface Story {
  id: string;
  /** The newest neighbourhood report, else the newest report. It gives the scope and the time. */
  lead: Headline;
  /** All reports, `lead` first. */
  reports: Headline[];
  topic: Topic | null;
}

export interface ReaderPreferences {
  hiddenSources: readonly string[];
  mutedWords: readonly string[];
}

/** Returns a predicate for a headline from a hidden source or with a muted word. */
export function createHiddenHeadlineMatcher({ hiddenSources, mutedWords }: ReaderPreferences) {
  const isMuted = createWordMatcher(mutedWords);
  return ({ title, sourceName }: Pick<Headline, 'title' | 'sourceName'>) =>
    hiddenSources.includes(sourceName) || isMuted(title);
}

export type StoryFilter = 'all' | Headline['scope'] | 'updates';

function compareNewestFirst(first: Headline, second: Headline): number {
  return toEpochMs(second.publishedAt) - toEpochMs(first.publishedAt);
}

function getAge(headline: Headline, now: number): number {
  return now - toEpochMs(headline.publishedAt);
}

export function selectRecentHeadlines(headlines: readonly Headline[], now: number): Headline[] {
  return headlines.filter((headline) => getAge(headline, now) < MAX_HEADLINE_AGE_MS);
}

function groupStories(headlines: Headline[]): Story[] {
  const storiesById = new Map<string, Story>();
  const isCityWide = (headline: Headline) => Number(headline.scope === 'city');
  const leadsFirst = [...headlines].sort(
    (first, second) => isCityWide(first) - isCityWide(second) || compareNewestFirst(first, second),
  );
  for (const headline of leadsFirst) {
    const id = headline.storyId ?? headline.id;
    const story = storiesById.get(id) ?? { id, lead: headline, reports: [], topic: null };
    story.reports.push(headline);
    story.topic ??= headline.topic;
    storiesById.set(id, story);
  }
  return [...storiesById.values()];
}

/**
 * Returns the stories to show, newest first. A hidden source removes its own reports; a muted
 * word in any report removes the whole story, which other titles would only reword.
 */
export function buildStories(
  headlines: readonly Headline[],
  { hiddenSources, mutedWords }: ReaderPreferences,
  now: number,
): Story[] {
  const isMuted = createWordMatcher(mutedWords);
  const visibleHeadlines = selectRecentHeadlines(headlines, now).filter(
    ({ sourceName }) => !hiddenSources.includes(sourceName),
  );
  return groupStories(visibleHeadlines)
    .filter(({ reports }) => !reports.some(({ title }) => isMuted(title)))
    .sort((first, second) => compareNewestFirst(first.lead, second.lead));
}

/** Ranks a current neighbourhood disruption first, then the neighbourhood, then the city. */
export function selectTopStories(stories: readonly Story[], count: number, now: number): Story[] {
  const getRank = ({ lead, topic }: Story) => {
    if (lead.scope === 'city') return 2;
    return topic !== null && getAge(lead, now) < MAX_LEADING_DISRUPTION_AGE_MS ? 0 : 1;
  };
  return [...stories]
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || compareNewestFirst(first.lead, second.lead),
    )
    .slice(0, count);
}

/** Applies `filter`, then `searchText` to the title and source of every report. */
export function filterStories(stories: Story[], filter: StoryFilter, searchText: string): Story[] {
  const filtered = stories.filter(({ lead, topic }) =>
    filter === 'updates' ? topic !== null : filter === 'all' || filter === lead.scope,
  );
  if (searchText.trim() === '') return filtered;
  const isMatch = createSearchMatcher(searchText);
  return filtered.filter(({ reports }) =>
    reports.some(({ title, sourceName }) => isMatch(`${title} ${sourceName}`)),
  );
}

export function countNewStories(latest: Story[], shown: Story[]): number {
  const shownIds = new Set(shown.map(({ id }) => id));
  return latest.filter(({ id }) => !shownIds.has(id)).length;
}

export function listSourceNames(headlines: readonly Headline[]): string[] {
  return [...new Set(headlines.map(({ sourceName }) => sourceName))];
}
