import { gomtiNagar } from './fixtures';

export const KM_PER_LATITUDE_DEGREE = 111.195;

export function getPointNorthOfArea(distanceKm) {
  return { lat: gomtiNagar.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon: gomtiNagar.lon };
}

export function buildPostSummary(overrides = {}) {
  return {
    id: 'post-1',
    kind: 'offer',
    category: 'food',
    title: 'Chai and bun makkhan at ₹49',
    businessId: 'business-1',
    businessName: 'Kulhad Adda',
    ...getPointNorthOfArea(0.9),
    radiusKm: 5,
    startsAt: '2027-01-11T00:00:00+05:30',
    endsAt: '2099-01-17T23:59:59+05:30',
    image: null,
    ...overrides,
  };
}

export function buildPost(overrides = {}) {
  return buildPostSummary({
    description: 'Every morning until 11.',
    address: '4 Patrakarpuram Crossing',
    phone: '05220000000',
    status: 'live',
    isOwn: false,
    isReported: false,
    ...overrides,
  });
}
