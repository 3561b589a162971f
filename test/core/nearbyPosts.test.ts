import fc from 'fast-check';

import { getDistanceKm } from '../../core/geo';
import { selectNearbyPosts } from '../../core/posts';
import { gomtiNagar } from '../support/fixtures';
import { buildPostSummary, getPointNorthOfArea } from '../support/nearbyPosts';

const NOW = Date.parse('2027-01-12T10:00:00+05:30');

const buildPostAt = (id, distanceKm, overrides = {}) =>
  buildPostSummary({ id, ...getPointNorthOfArea(distanceKm), ...overrides });

const selectIds = (posts) => selectNearbyPosts(posts, gomtiNagar, NOW).map(({ id }) => id);

test('a post shows just inside its radius and not just outside it', () => {
  const posts = [
    buildPostAt('inside', 1.99, { radiusKm: 2 }),
    buildPostAt('outside', 2.01, { radiusKm: 2 }),
  ];

  expect(selectIds(posts)).toEqual(['inside']);
});

test('posts are ordered by their exact distance', () => {
  expect(selectIds([buildPostAt('far', 1.2), buildPostAt('near', 0.9)])).toEqual(['near', 'far']);
});

test('a cached post that has ended is left out', () => {
  expect(selectIds([buildPostAt('ended', 1, { endsAt: '2027-01-11T23:59:59+05:30' })])).toEqual([]);
});

test('a post that two pages both contain is listed once', () => {
  expect(selectIds([buildPostAt('repeated', 1), buildPostAt('repeated', 1)])).toEqual(['repeated']);
});

test('exactly the posts whose radius reaches the area are selected', () => {
  const placement = fc.tuple(
    fc.double({ min: 0, max: 12, noNaN: true }),
    fc.integer({ min: 1, max: 10 }),
  );
  const property = fc.property(placement, ([distanceKm, radiusKm]) => {
    const post = buildPostAt('post', distanceKm, { radiusKm });
    expect(selectIds([post]).length === 1).toBe(getDistanceKm(gomtiNagar, post) <= radiusKm);
  });
  fc.assert(property, { seed: 1 });
});
