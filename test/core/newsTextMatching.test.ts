import fc from 'fast-check';

import { createSearchMatcher, createWordMatcher } from '../../core/news/textMatching';

describe('search', () => {
  test.each([
    ['the start of a word in any case', 'WAT', 'No water on Monday'],
    ['words in any order', 'monday water', 'No water on Monday'],
    ['a word without its accent', 'cafe', 'Café opens'],
    ['a name typed with a space', 'गोमती नगर', 'गोमतीनगर में नया पार्क'],
    ['a name typed without a space', 'गोमतीनगर', 'गोमती नगर में नया पार्क'],
    ['a word without its nukta', 'बाजार', 'नया बा\u095bार खुला'],
    ['a half nasal for an anusvara', 'इन्दिरा', 'इंदिरा नगर में जाम'],
    ['an anusvara for a chandrabindu', 'गांव', 'गाँव में मेला'],
    ['a word that contains a joiner', 'कर्फ्यू', 'कर्\u200dफ्यू हटा'],
    ['an inflected form', 'हादसा', 'सड़क हादसे में दो घायल'],
    ['Devanagari digits', 'सेक्टर ६२', 'सेक्टर-62 में आग'],
  ])('finds %s', (_, query, title) => {
    expect(createSearchMatcher(query)(title)).toBe(true);
  });

  test.each([
    ['the middle of a word', 'rain', 'Train delayed'],
    ['only some of the words', 'water tuesday', 'No water on Monday'],
    ['punctuation alone', '.*', 'No water on Monday'],
  ])('does not match %s', (_, query, title) => {
    expect(createSearchMatcher(query)(title)).toBe(false);
  });

  test('finds any text by the text itself', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) =>
      createSearchMatcher(`a ${text}`)(`a ${text}`),
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('muted words', () => {
  test.each([
    ['cricket', 'Cricket: Lucknow wins'],
    ['accident', 'Two accidents on the ring road'],
    ['power cut', 'Power-cut in Aliganj'],
    ['हत्या', 'दो हत्याओं का खुलासा'],
    ['robbery', 'Three robberies in a week'],
    ['हादसा', 'सड़क हादसे में दो घायल'],
    ['चोरी', 'चोरियों से लोग परेशान'],
    ['सडक', 'सड़कों पर गड्ढे'],
    ['आग', 'गोदाम में लगी आग।'],
  ])('%s matches "%s"', (word, title) => {
    expect(createWordMatcher(['other', word])(title)).toBe(true);
  });

  test.each([
    ['rain', 'Train delayed'],
    ['rain', 'Rainbow over the river'],
    ['आग', 'आगरा में मेला'],
    ['आग', 'काम आगे बढ़ा'],
    ['!', 'Road opens!'],
  ])('%s does not match "%s"', (word, title) => {
    expect(createWordMatcher([word])(title)).toBe(false);
  });
});
