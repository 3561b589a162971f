import type { Schemas } from '../api/types';
import type { Brief } from './storage';

export type BriefSentence = Schemas['BriefSentence'];
export type BriefHeadline = Schemas['BriefHeadline'];

export const SECTION_NAMES = ['news', 'weather', 'events'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/**
 * Removes the sentences about headlines that the resident hid after `brief` was written.
 * `emptyText` takes their place when no news is left.
 */
export function removeHiddenSentences(
  brief: Brief,
  isHidden: (headline: BriefHeadline) => boolean,
  emptyText: string,
): Brief {
  const hiddenIds = brief.headlines.filter(isHidden).map(({ id }) => id);
  const isShown = ({ sourceIds }: BriefSentence) => !sourceIds.some((id) => hiddenIds.includes(id));
  const [firstSentence = { text: emptyText, sourceIds: [] }, ...otherSentences] =
    brief.sections.news.filter(isShown);
  return {
    ...brief,
    opening: isShown(brief.opening) ? brief.opening : firstSentence,
    sections: { ...brief.sections, news: [firstSentence, ...otherSentences] },
  };
}

/** The three sections as text to read aloud, each after its title. */
export function buildSpokenText(brief: Brief, getTitle: (name: SectionName) => string): string {
  return SECTION_NAMES.map(
    (name) => `${getTitle(name)}. ${brief.sections[name].map(({ text }) => text).join(' ')}`,
  ).join('\n');
}
