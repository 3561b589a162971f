import { DAY_MS, getIstDayStart } from '../../core/time';

export const business = {
  id: '5d0c1a52-0d3a-4a55-9d53-0d3a3f3f0b01',
  name: 'Tilkut Mithai Ghar',
  category: 'food',
  phone: '0000012345',
  locationLabel: 'Gomti Nagar, Lucknow',
  lat: 26.85,
  lon: 81,
  hasAcceptedRules: true,
  createdAt: '2027-01-01T00:00:00Z',
};

export const postImage = {
  id: '5d0c1a52-0d3a-4a55-9d53-0d3a3f3f0b03',
  url: '/images/1',
  thumbnailUrl: '/images/1/thumbnail',
};

/** A live offer for today and the next two days. */
export function buildManagedPost(overrides = {}) {
  const todayStart = getIstDayStart(Date.now());
  return {
    id: '5d0c1a52-0d3a-4a55-9d53-0d3a3f3f0b02',
    kind: 'offer',
    category: 'food',
    title: '20% off sweets',
    description: 'On every gift box.',
    address: '12 Vipul Khand',
    businessId: business.id,
    businessName: business.name,
    phone: business.phone,
    lat: business.lat,
    lon: business.lon,
    radiusKm: 5,
    startsAt: new Date(todayStart).toISOString(),
    endsAt: new Date(todayStart + 3 * DAY_MS - 1000).toISOString(),
    image: null,
    status: 'live',
    rejectReason: null,
    isAutoHidden: false,
    revision: 1,
    views: 0,
    reportCount: 0,
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
