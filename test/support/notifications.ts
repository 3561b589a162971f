import { HOUR_MS } from '../../core/time';
import { gomtiNagar } from './fixtures';

export const allOff = { breaking: false, dailyBrief: false, briefTime: '07:30', events: false };
export const allOn = { breaking: true, dailyBrief: true, briefTime: '07:30', events: true };

const getFutureTime = () => new Date(Date.now() + HOUR_MS).toISOString();

export const buildBatch = (fields = {}) => ({
  cursor: 1,
  notices: [],
  stories: [],
  events: [],
  ...fields,
});

export const buildNoticeNotification = (fields = {}) => ({
  id: 1,
  expiresAt: getFutureTime(),
  text: 'No water until 4 pm',
  ...fields,
});

export const buildEventNotification = (fields = {}) => ({
  id: 1,
  expiresAt: getFutureTime(),
  postId: '5f0c1d52-0000-4000-8000-000000000001',
  title: 'Kite festival',
  businessName: 'Riverside Club',
  lat: gomtiNagar.lat + 0.018,
  lon: gomtiNagar.lon,
  radiusKm: 3,
  ...fields,
});

export const buildCityNotice = (fields = {}) => ({
  id: '5f0c1d52-0000-4000-8000-000000000002',
  city: 'Lucknow',
  state: 'Uttar Pradesh',
  textEn: 'No water until 4 pm',
  textHi: 'शाम 4 बजे तक पानी नहीं आएगा',
  createdAt: new Date().toISOString(),
  expiresAt: getFutureTime(),
  ...fields,
});
