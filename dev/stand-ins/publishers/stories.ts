import type { Language } from '../../../core/language';
import { MINUTE_MS } from '../../../core/time';
import { publishers, type Feed } from './catalog';
import { cities, type City } from './cities';
import { cityStories } from './cityStories';
import { disruptionStories } from './disruptionStories';
import { neighbourhoodStories } from './neighbourhoodStories';

export interface Story {
  /** Counts story intervals since 1970, so it is unique within a feed. */
  id: number;
  title: string;
  summary: string;
  publishedAt: Date;
}

const STORY_INTERVAL_MS = 150 * MINUTE_MS;
const FIRST_REPORT_DELAY_MS = 20 * MINUTE_MS;
const REPORT_INTERVAL_MS = 14 * MINUTE_MS;

const TEMPLATE_GROUPS = [disruptionStories, neighbourhoodStories, cityStories];

/** A feed holds one cycle of 90 hours, so its last items are older than the app's limit. */
const FEED_SLOT_COUNT = TEMPLATE_GROUPS.flat().length;

const getEpochStoryId = (cycleEpoch: number) => Math.floor(cycleEpoch / STORY_INTERVAL_MS);

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error(`index ${index} is not an integer`);
  return item;
}

/** Even rounds use the city's first neighbourhood; odd rounds rotate through the others. */
function selectNeighbourhood(city: City, position: number, round: number, language: Language) {
  const candidates = round % 2 ? city.neighbourhoods.slice(1) : city.neighbourhoods.slice(0, 1);
  return getCyclicItem(candidates, position + Math.floor(round / 4))[language];
}

/** Returns the story with `id`, or `undefined` when the feed's publisher does not report it. */
export function findStory(feed: Feed, id: number, cycleEpoch: number): Story | undefined {
  const { city, language } = feed;
  const slot = id - getEpochStoryId(cycleEpoch);
  // The offset makes each city start at a different template.
  const position = cities.indexOf(city) * 2 * TEMPLATE_GROUPS.length - slot;
  const round = Math.floor(position / TEMPLATE_GROUPS.length);
  const template = getCyclicItem(getCyclicItem(TEMPLATE_GROUPS, position), round)[language];

  const reportIndex = getCyclicItem([...publishers.keys()], feed.publisherIndex - position - round);
  const title = template.titles[reportIndex];
  if (title === undefined) return undefined;

  const age = FIRST_REPORT_DELAY_MS + reportIndex * REPORT_INTERVAL_MS;
  return {
    id,
    title: title
      .replace('{city}', city.name[language])
      .replace('{place}', selectNeighbourhood(city, position, round, language)),
    summary: template.summary,
    publishedAt: new Date(cycleEpoch + slot * STORY_INTERVAL_MS - age),
  };
}

/** Lists the feed's stories at the time `now`, newest first. */
export function listStories(feed: Feed, cycleEpoch: number, now: number): Story[] {
  const newestId = getEpochStoryId(cycleEpoch) + Math.floor((now - cycleEpoch) / STORY_INTERVAL_MS);
  return Array.from({ length: FEED_SLOT_COUNT }, (_, index) =>
    findStory(feed, newestId - index, cycleEpoch),
  ).filter((story) => story !== undefined);
}
