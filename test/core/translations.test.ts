import { createI18n } from '../../core/translations';
import * as namespaces from '../../core/translations/namespaces';

function flattenTable(table, prefix) {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenTable(value, `${prefix}.${key}`),
  );
}

function listStrings(language) {
  return Object.entries(namespaces).flatMap(([name, tables]) =>
    flattenTable(tables[language], name),
  );
}

// A singular form may spell out its number, so `count` is not compared.
function listPlaceholders(language) {
  return Object.fromEntries(
    listStrings(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count}}).+?}}/g))].sort(),
    ]),
  );
}

describe.each(['en', 'hi'])('%s strings', (language) => {
  test('no value is empty', () => {
    expect(listStrings(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('every plural has both forms', () => {
    const keys = listStrings(language).map(([key]) => key);
    const listStems = (suffix) =>
      keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

    expect(listStems('_one').sort()).toEqual(listStems('_other').sort());
  });
});

test('Hindi and English strings have the same placeholders', () => {
  expect(listPlaceholders('hi')).toEqual(listPlaceholders('en'));
});

test('an instance translates synchronously', () => {
  expect(createI18n('hi').t('back')).toBe('वापस');
});

test('interpolated values are not HTML-escaped', () => {
  expect(createI18n('en').t('changeArea', { area: 'A & B' })).toBe('A & B, change area');
});
