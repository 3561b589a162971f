import { locateOffices } from '../../scripts/gazetteer/offices';

const createOffice = (name, lat, lon) => ({
  name,
  pin: '226010',
  isBranch: false,
  district: 'LUCKNOW',
  state: 'UTTAR PRADESH',
  point: { lat, lon },
});

const PIN_CENTRE = { lat: 26.852, lon: 81.002 };
const otherOffices = [
  createOffice('West', 26.845, 80.995),
  createOffice('Centre', PIN_CENTRE.lat, PIN_CENTRE.lon),
  createOffice('East', 26.859, 81.009),
];

const locateOffice = (lat, lon, postalPoints = []) =>
  locateOffices([createOffice('Subject', lat, lon), ...otherOffices], postalPoints)[0];

test('a point inside its PIN is kept', () => {
  expect(locateOffice(26.861, 81.011)).toMatchObject({
    point: { lat: 26.861, lon: 81.011 },
    isPrecise: true,
  });
});

test('transposed coordinates are swapped back', () => {
  expect(locateOffice(81.011, 26.861).point).toEqual({ lat: 26.861, lon: 81.011 });
});

test('a missing point becomes the centre of the PIN', () => {
  expect(locateOffice(0, 0)).toMatchObject({ point: PIN_CENTRE, isPrecise: false });
});

test('a point in another state gives way to the GeoNames point', () => {
  const reference = { name: 'Subject', pin: '226010', point: { lat: 26.866, lon: 81.004 } };

  expect(locateOffice(15.593, 73.261, [reference]).point).toEqual(reference.point);
});
