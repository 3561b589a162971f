import { removeHiddenSentences } from '../../../core/brief/sentences';
import { buildBrief, NEW_BUSES, WATER_CUT } from '../../support/brief';

const hideHeadlines = (...hidden) =>
  removeHiddenSentences(buildBrief(), (headline) => hidden.includes(headline), 'All hidden.');

test('a sentence about a hidden headline is removed', () => {
  const { opening, sections } = hideHeadlines(NEW_BUSES);

  expect(sections.news.map(({ text }) => text)).toEqual(['Taps run dry tomorrow.']);
  expect(opening.text).toBe('Store water today.');
});

test('an opening about a hidden headline becomes the first remaining sentence', () => {
  expect(hideHeadlines(WATER_CUT).opening.text).toBe('The city gets new buses.');
});

test('a brief whose headlines are all hidden says so', () => {
  const { sections } = hideHeadlines(WATER_CUT, NEW_BUSES);

  expect(sections.news).toEqual([{ text: 'All hidden.', sourceIds: [] }]);
});
