//! Reduces both scripts to one Latin spelling and to a consonant key.
//!
//! Five upper-case letters stand for sounds that have several Latin spellings:
//!
//! | Letter | Sound | Latin spellings |
//! | --- | --- | --- |
//! | `A` | the inherent vowel of a Devanagari consonant | "a", or nothing |
//! | `E` | a final Latin "e" | "e", or silent |
//! | `O` | औ | "au", "ou", "ow" or "o" |
//! | `D` | ड or ढ after a vowel | "d" or "r" |
//! | `N` | the anusvara | "n" or "m" |

use super::is_devanagari;

/// Latin letter groups and their folded spelling; the first matching prefix applies.
const LATIN_FOLDS: [(&str, &str); 23] = [
    ("tion", "san"),
    ("chh", "c"),
    ("cch", "c"),
    ("chr", "kr"),
    ("ch", "c"),
    ("ce", "se"),
    ("ci", "si"),
    ("cy", "si"),
    ("c", "k"),
    ("q", "k"),
    ("x", "ks"),
    ("z", "j"),
    ("ph", "f"),
    ("sh", "s"),
    ("ee", "i"),
    ("oo", "u"),
    ("owa", "ova"),
    ("ow", "au"),
    ("ou", "au"),
    ("gaon", "ganv"),
    ("wr", "r"),
    ("w", "v"),
    ("ight", "ait"),
];

/// The first letters of [`LATIN_FOLDS`]; other letters skip the search.
const FOLD_INITIALS: &str = "cegiopqstwxz";

/// Returns the folded Latin spelling of the `normalized` words, concatenated without spaces.
pub fn romanize(normalized: &str) -> String {
    let mut spelling = String::with_capacity(normalized.len());
    for word in normalized.split(' ') {
        if is_devanagari(word) {
            append_devanagari_word(word, &mut spelling);
        } else {
            append_latin_word(word, &mut spelling);
        }
    }
    spelling
}

/// Returns the consonant classes and digits of a `romanized` spelling, without repeated consonants.
///
/// Spellings of one name share a skeleton, but so do many other words: confirm a candidate with
/// [`super::measure_similarity`].
pub fn build_consonant_skeleton(romanized: &str) -> String {
    let mut skeleton = String::with_capacity(romanized.len());
    for letter in romanized.chars() {
        let class = match letter {
            'a' | 'e' | 'i' | 'o' | 'u' | 'A' | 'E' | 'O' | 'h' | 'v' | 'y' => continue,
            'd' | 'D' => 'r',
            'm' | 'N' => 'n',
            'j' => 'g',
            'f' => 'p',
            _ => letter,
        };
        push_letter(&mut skeleton, class);
    }
    skeleton
}

/// Returns a key that both scripts share: the consonant skeleton of the `normalized` words, after
/// an initial "a" (any vowel), "h", "v" or "y".
pub fn build_phonetic_key(normalized: &str) -> String {
    let romanized = romanize(normalized);
    let mut key = build_consonant_skeleton(&romanized);
    match romanized.chars().next() {
        Some('a' | 'e' | 'i' | 'o' | 'u' | 'O') => key.insert(0, 'a'),
        Some(initial @ ('h' | 'v' | 'y')) => key.insert(0, initial),
        _ => {}
    }
    key
}

/// Appends `letter`, merging a doubled letter and the diphthong "au".
fn push_letter(spelling: &mut String, letter: char) {
    if letter == 'u' && spelling.ends_with(['a', 'A']) {
        spelling.pop();
        spelling.push('O');
    } else if letter.is_ascii_digit() || !spelling.ends_with(letter) {
        spelling.push(letter);
    }
}

fn append_latin_word(word: &str, spelling: &mut String) {
    let mut rest = word;
    while let Some(letter) = rest.chars().next() {
        let fold = FOLD_INITIALS
            .contains(letter)
            .then(|| {
                LATIN_FOLDS
                    .iter()
                    .find(|(group, _)| rest.starts_with(group))
            })
            .flatten();
        if let Some((group, folded)) = fold {
            folded
                .chars()
                .for_each(|letter| push_letter(spelling, letter));
            rest = &rest[group.len()..];
            continue;
        }
        rest = &rest[letter.len_utf8()..];
        let is_vowel_y = letter == 'y' && !rest.starts_with(['a', 'e', 'i', 'o', 'u']);
        push_letter(spelling, if is_vowel_y { 'i' } else { letter });
    }
    if word.len() > 2 && word.ends_with('e') && spelling.ends_with('e') {
        spelling.pop();
        spelling.push('E');
    }
}

fn append_devanagari_word(word: &str, spelling: &mut String) {
    let mut previous = None;
    for character in word.chars() {
        let consonant = get_consonant_spelling(character, previous);
        let is_vowel_sign = matches!(character, 'ा'..='्');
        if is_vowel_sign && spelling.ends_with('A') {
            spelling.pop();
        }
        if character == 'ञ' && spelling.ends_with('j') {
            // ज्ञ is pronounced and written "gy".
            spelling.pop();
            spelling.push('g');
        }
        consonant
            .unwrap_or_else(|| get_vowel_spelling(character))
            .chars()
            .for_each(|letter| push_letter(spelling, letter));
        if consonant.is_some() {
            spelling.push('A');
        }
        previous = Some(character);
    }
    // A final inherent vowel is silent, except after a conjunct: कटर is not "Katra".
    if spelling.ends_with('A') && word.chars().rev().nth(1) != Some('्') {
        spelling.pop();
    }
}

fn get_consonant_spelling(character: char, previous: Option<char>) -> Option<&'static str> {
    let is_after_vowel = !matches!(previous, None | Some('्' | 'ं'));
    Some(match character {
        'क' => "k",
        'ख' => "kh",
        'ग' => "g",
        'घ' => "gh",
        'च' | 'छ' => "c",
        'ज' => "j",
        'झ' => "jh",
        'ट' | 'त' => "t",
        'ठ' | 'थ' => "th",
        'ड' if is_after_vowel => "D",
        'ढ' if is_after_vowel => "Dh",
        'ड' | 'द' => "d",
        'ढ' | 'ध' => "dh",
        'ङ' | 'ण' | 'न' => "n",
        'प' => "p",
        'फ' => "f",
        'ब' => "b",
        'भ' => "bh",
        'म' => "m",
        'ञ' | 'य' => "y",
        'र' => "r",
        'ल' | 'ळ' => "l",
        'व' => "v",
        'श' | 'ष' | 'स' => "s",
        'ह' => "h",
        _ => return None,
    })
}

fn get_vowel_spelling(character: char) -> &'static str {
    match character {
        'अ' | 'आ' | 'ा' => "a",
        'इ' | 'ई' | 'ि' | 'ी' => "i",
        'उ' | 'ऊ' | 'ु' | 'ू' => "u",
        'ऋ' | 'ृ' => "ri",
        'ए' | 'ऍ' | 'े' => "e",
        'ऐ' | 'ै' => "ai",
        'ओ' | 'ो' => "o",
        'औ' | 'ौ' => "au",
        'ं' => "N",
        'ः' => "h",
        _ => "",
    }
}
