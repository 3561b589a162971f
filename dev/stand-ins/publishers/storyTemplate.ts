import type { Language } from '../../../core/language';

interface Wording {
  /** One title per publisher that reports the story. */
  titles: string[];
  summary: string;
}

/** An invented story, in which `{city}` and `{place}` (a neighbourhood) are substituted. */
export type StoryTemplate = Record<Language, Wording>;
