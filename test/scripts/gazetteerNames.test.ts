import { cleanOfficeName, removeCityName } from '../../scripts/gazetteer/names';

test.each([
  ['Saket SO South Delhi', 'Saket'],
  ['Kothimir B.O', 'Kothimir'],
  ['KondapurBO', 'Kondapur'],
  ['Lucknow G.P.O.', 'Lucknow'],
  ['MANAK NAGAR SO', 'Manak Nagar'],
  ['Kalyanpur S.O (Kanpur Nagar)', 'Kalyanpur'],
  ['Rohini Sec-7 SO', 'Rohini Sector 7'],
  ['Sohna Road', 'Sohna Road'],
])('the post office %s is named after %s', (officeName, expected) => {
  expect(cleanOfficeName(officeName)).toBe(expected);
});

test('a logistics office names no place', () => {
  expect(cleanOfficeName('NDC Lucknow Chowk Ho')).toBeUndefined();
});

test.each([
  ['Jodhpur Shastri Nagar', 'Shastri Nagar'],
  ['Model Town Jodhpur', 'Model Town'],
])('%s loses its city name', (name, expected) => {
  expect(removeCityName(name, ['Jodhpur'])).toBe(expected);
});

test.each(['Jodhpur Cantonment', 'IIT Jodhpur'])('%s keeps its city name', (name) => {
  expect(removeCityName(name, ['Jodhpur'])).toBe(name);
});
