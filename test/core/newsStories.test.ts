import { buildDayList } from '../../core/news/dayList';
import { addReadId, findMutedWordError } from '../../core/news/preferences';
import { buildStories, filterStories, selectTopStories } from '../../core/news/stories';
import { buildHeadline } from '../support/news';

const now = Date.parse('2027-01-12T09:00:00+05:30');

/** Each entry of `fieldsByTitle` is one headline. */
function createStories(fieldsByTitle, preferences = {}) {
  const headlines = Object.entries(fieldsByTitle).map(([title, fields]) =>
    buildHeadline(title, { now, ...fields }),
  );
  return buildStories(headlines, { hiddenSources: [], mutedWords: [], ...preferences }, now);
}

const listTitles = (stories) => stories.map(({ lead }) => lead.title);

describe('buildStories', () => {
  test('sorts newest first and drops headlines at 72 hours', () => {
    const stories = createStories({ a: { ageHours: 71.9 }, b: { ageHours: 72 }, c: {} });

    expect(listTitles(stories)).toEqual(['c', 'a']);
  });

  test('keeps headlines without a story id apart', () => {
    expect(createStories({ a: { storyId: null }, b: { storyId: null } })).toHaveLength(2);
  });

  test('leads a story with its neighbourhood report', () => {
    const stories = createStories({
      newer: { storyId: 'fire' },
      local: { storyId: 'fire', scope: 'neighbourhood', ageHours: 3 },
    });

    expect(listTitles(stories)).toEqual(['local']);
    expect(stories[0].reports).toHaveLength(2);
  });

  test('takes the topic from any report', () => {
    const [story] = createStories({
      a: { storyId: 'fire' },
      b: { storyId: 'fire', topic: 'safety', ageHours: 2 },
    });

    expect(story.topic).toBe('safety');
  });

  test('a hidden source leaves the story to its other sources', () => {
    const stories = createStories(
      { a: { storyId: 'fire', sourceName: 'Hidden' }, b: { storyId: 'fire', ageHours: 2 } },
      { hiddenSources: ['Hidden'] },
    );

    expect(listTitles(stories)).toEqual(['b']);
  });

  test('a muted word in one report removes the whole story', () => {
    const stories = createStories(
      { 'Shop on fire': { storyId: 'fire' }, 'Shop gutted': { storyId: 'fire' }, Park: {} },
      { mutedWords: ['fire'] },
    );

    expect(listTitles(stories)).toEqual(['Park']);
  });
});

describe('selectTopStories', () => {
  test('ranks a neighbourhood disruption, then the neighbourhood, then recency', () => {
    const stories = createStories({
      city: { ageHours: 1 },
      cityDisruption: { ageHours: 2, topic: 'power' },
      local: { ageHours: 5, scope: 'neighbourhood' },
      waterCut: { ageHours: 20, scope: 'neighbourhood', topic: 'water' },
    });

    expect(listTitles(selectTopStories(stories, 3, now))).toEqual(['waterCut', 'local', 'city']);
  });

  test('a disruption stops leading after 48 hours', () => {
    const stories = createStories({
      local: { ageHours: 5, scope: 'neighbourhood' },
      waterCut: { ageHours: 48, scope: 'neighbourhood', topic: 'water' },
    });

    expect(listTitles(selectTopStories(stories, 1, now))).toEqual(['local']);
  });
});

describe('filterStories', () => {
  const stories = createStories({
    'Park opens': { scope: 'neighbourhood', storyId: 'park' },
    'Garden inaugurated': { storyId: 'park', sourceName: 'Nagar Chronicle' },
    'Road shut': { topic: 'traffic', ageHours: 2 },
  });

  test.each([
    ['all', '', ['Park opens', 'Road shut']],
    ['neighbourhood', '', ['Park opens']],
    ['city', '', ['Road shut']],
    ['updates', '', ['Road shut']],
    ['all', 'garden', ['Park opens']],
    ['all', 'chronicle', ['Park opens']],
    ['city', 'park', []],
  ])('filter %s with search "%s"', (filter, searchText, expected) => {
    expect(listTitles(filterStories(stories, filter, searchText))).toEqual(expected);
  });
});

describe('buildDayList', () => {
  test('starts a new card at midnight IST', () => {
    const stories = createStories({ a: {}, b: { ageHours: 9 }, c: { ageHours: 9.01 } });

    expect(buildDayList(stories, now)).toMatchObject([
      { kind: 'day', dayStart: Date.parse('2027-01-12T00:00:00+05:30') },
      { isNewest: true, isFirstOfDay: true, isLastOfDay: false },
      { isNewest: false, isFirstOfDay: false, isLastOfDay: true },
      { kind: 'day' },
      { isFirstOfDay: true, isLastOfDay: true },
    ]);
  });

  test('lists a story from the future under today', () => {
    const items = buildDayList(createStories({ a: { ageHours: -24 }, b: {} }), now);

    expect(items.map(({ kind }) => kind)).toEqual(['day', 'story', 'story']);
  });
});

test('the read state forgets its oldest id past 500', () => {
  const readIds = Array.from({ length: 500 }, (_, index) => String(index));

  expect(addReadId(readIds, 'new')).toEqual(['new', ...readIds.slice(0, -1)]);
});

test.each([
  ['cricket', [], null],
  [' ?! ', [], 'empty'],
  ['a'.repeat(41), [], 'tooLong'],
  ['बाजार', ['बाज़ार'], 'duplicate'],
  ['cricket', Array(50).fill('word'), 'listFull'],
])('muting "%s" is checked', (word, mutedWords, expected) => {
  expect(findMutedWordError(word, mutedWords)).toBe(expected);
});
