import { HOUR_MS } from '../../core/time';

let headlineCount = 0;

/** A city headline of its own story, published `ageHours` before `now`. */
export function buildHeadline(title, { ageHours = 1, now = Date.now(), ...fields } = {}) {
  headlineCount += 1;
  const id = headlineCount.toString(16).padStart(16, '0');
  return {
    id,
    title,
    link: `https://news.example/${id}`,
    sourceName: 'Awadh Bulletin',
    publishedAt: new Date(now - ageHours * HOUR_MS).toISOString(),
    scope: 'city',
    language: 'en',
    storyId: id,
    topic: null,
    ...fields,
  };
}

/** `count` city headlines, newest first, spread over the last 60 hours. */
export function buildHeadlines(count) {
  return Array.from({ length: count }, (_, index) =>
    buildHeadline(`Ward ${index + 1} gets a new park`, { ageHours: 1 + (index * 59) / count }),
  );
}

/** A response of `GET /headlines`. */
export function buildHeadlineList(headlines, feedLanguages = ['en', 'hi']) {
  return { headlines, feedLanguages };
}
