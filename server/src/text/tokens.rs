//! Splits text into normalized words and records the case and punctuation that normalization removes.

use std::ops::Range;

use unicode_normalization::char::{decompose_compatible, is_combining_mark};

const ANUSVARA: char = '\u{902}';
const NUKTA: char = '\u{93c}';
const VIRAMA: char = '\u{94d}';

/// A full stop after a word of at most this many characters marks an abbreviation ("T. Nagar").
const MAX_ABBREVIATION_LENGTH: usize = 2;

/// The case of a word before normalization.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum LetterCase {
    Lower,
    Capitalized,
    Upper,
    /// Devanagari words and numbers.
    Caseless,
}

/// The strongest punctuation between a word and the previous one, weakest first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Separator {
    Space,
    Hyphen,
    Bracket,
    Comma,
    /// The start of the text, or the end of a sentence, label or dateline.
    Stop,
}

/// One word of a [`TokenizedText`].
#[derive(Debug, Clone)]
pub struct Token {
    bytes: Range<usize>,
    pub case: LetterCase,
    pub separator: Separator,
}

/// Normalized words, stored without spaces so that "Gomti Nagar" and "Gomtinagar" are equal spans.
#[derive(Debug, Clone, Default)]
pub struct TokenizedText {
    letters: String,
    tokens: Vec<Token>,
}

impl TokenizedText {
    pub fn new(text: &str) -> Self {
        let mut tokenizer = Tokenizer::with_capacity(text.len());
        for character in text.chars() {
            if character.is_ascii() || is_plain_devanagari(character) {
                tokenizer.push(character);
            } else {
                decompose_compatible(character, |part| tokenizer.push(part));
            }
        }
        tokenizer.text
    }

    pub fn tokens(&self) -> &[Token] {
        &self.tokens
    }

    pub fn len(&self) -> usize {
        self.tokens.len()
    }

    pub fn is_empty(&self) -> bool {
        self.tokens.is_empty()
    }

    pub fn words(&self) -> impl Iterator<Item = &str> {
        self.tokens
            .iter()
            .map(|token| &self.letters[token.bytes.clone()])
    }

    /// Returns the word at `index`, or "" past the end.
    pub fn get_word(&self, index: usize) -> &str {
        self.tokens
            .get(index)
            .map_or("", |token| &self.letters[token.bytes.clone()])
    }

    /// Returns the words of the non-empty token range `span`, concatenated without spaces.
    pub fn get_span(&self, span: Range<usize>) -> &str {
        &self.letters[self.tokens[span.start].bytes.start..self.tokens[span.end - 1].bytes.end]
    }

    /// Whether the word at `index` began with a capital letter.
    pub fn is_capitalized(&self, index: usize) -> bool {
        self.tokens
            .get(index)
            .is_some_and(|token| matches!(token.case, LetterCase::Capitalized | LetterCase::Upper))
    }

    /// Whether the word at `index` begins with a digit.
    pub fn is_number(&self, index: usize) -> bool {
        self.get_word(index)
            .starts_with(|character: char| character.is_ascii_digit())
    }

    /// Returns the separator before the word at `index`; the end of the text is a stop.
    pub fn get_separator(&self, index: usize) -> Separator {
        self.tokens
            .get(index)
            .map_or(Separator::Stop, |token| token.separator)
    }
}

/// Returns the words of `text` joined by single spaces: lower case, with ASCII digits, one spelling
/// of each nasal, and no punctuation, Latin accents, nukta or zero-width characters.
pub fn normalize(text: &str) -> String {
    let mut normalized = String::with_capacity(text.len());
    for word in TokenizedText::new(text).words() {
        if !normalized.is_empty() {
            normalized.push(' ');
        }
        normalized.push_str(word);
    }
    normalized
}

/// Whether `text` contains a Devanagari character.
pub fn is_devanagari(text: &str) -> bool {
    text.chars().any(is_devanagari_character)
}

fn is_devanagari_character(character: char) -> bool {
    ('\u{900}'..='\u{97f}').contains(&character)
}

/// Whether `character` is Devanagari without a precomposed nukta.
fn is_plain_devanagari(character: char) -> bool {
    is_devanagari_character(character)
        && !matches!(
            character,
            '\u{929}' | '\u{931}' | '\u{934}' | '\u{958}'..='\u{95f}'
        )
}

#[derive(Clone, Copy, PartialEq)]
enum CharacterClass {
    Digit,
    Devanagari,
    OtherLetter,
}

struct Tokenizer {
    text: TokenizedText,
    /// The class of the previous character, or `None` between words.
    previous_class: Option<CharacterClass>,
    pending_separator: Separator,
}

impl Tokenizer {
    fn with_capacity(byte_count: usize) -> Self {
        Self {
            text: TokenizedText {
                letters: String::with_capacity(byte_count),
                tokens: Vec::with_capacity(byte_count / 6 + 1),
            },
            previous_class: None,
            pending_separator: Separator::Stop,
        }
    }

    fn push(&mut self, character: char) {
        match character {
            'a'..='z' | 'A'..='Z' => self.push_letter(character),
            '0'..='9' => self.append(character, CharacterClass::Digit),
            ' ' => self.end_word(Separator::Space),
            '०'..='९' => {
                let digit = b'0' + (character as u32 - '०' as u32) as u8;
                self.append(char::from(digit), CharacterClass::Digit);
            }
            NUKTA | '\u{ad}' | '\u{200b}'..='\u{200f}' | '\u{2060}' | '\u{feff}' => {}
            '.' | '॰' if self.is_after_abbreviation() => self.end_word(Separator::Space),
            '.' | ':' | '|' | '।' | '॥' | '!' | '?' | '—' => self.end_word(Separator::Stop),
            ',' | ';' | '/' => self.end_word(Separator::Comma),
            '(' | ')' | '[' | ']' => self.end_word(Separator::Bracket),
            '-' | '‐' | '–' => self.end_word(Separator::Hyphen),
            '\u{900}'..='\u{963}' => self.push_devanagari(character),
            _ if is_combining_mark(character) => {}
            _ if character.is_alphabetic() => self.push_letter(character),
            _ => self.end_word(Separator::Space),
        }
    }

    fn push_letter(&mut self, letter: char) {
        for lower_case in letter.to_lowercase() {
            self.append(lower_case, CharacterClass::OtherLetter);
        }
        let Some(token) = self.text.tokens.last_mut() else {
            return;
        };
        let is_first_letter = token.bytes.len() == letter.len_utf8();
        token.case = match (token.case, letter.is_uppercase()) {
            (LetterCase::Caseless, true) if is_first_letter => LetterCase::Upper,
            (LetterCase::Caseless, false) if is_first_letter => LetterCase::Lower,
            (LetterCase::Upper, false) => LetterCase::Capitalized,
            (case, _) => case,
        };
    }

    fn push_devanagari(&mut self, character: char) {
        let folded = match character {
            'ँ' => ANUSVARA,
            'ॉ' => 'ा',
            'ऑ' => 'आ',
            'ॅ' => 'े',
            _ => character,
        };
        if self.previous_class == Some(CharacterClass::Devanagari) {
            self.fold_half_nasal(folded);
        }
        self.append(folded, CharacterClass::Devanagari);
    }

    /// Rewrites a half nasal before `consonant` as an anusvara: लाइन्स becomes लाइंस.
    fn fold_half_nasal(&mut self, consonant: char) {
        let letters = &mut self.text.letters;
        let Some(stem) = letters.strip_suffix(VIRAMA) else {
            return;
        };
        let nasals: &[char] = match consonant {
            'प'..='भ' => &['म'],
            'क'..='घ' | 'च'..='झ' | 'ट'..='ढ' | 'त'..='ध' | 'श'..='स' => {
                &['ङ', 'ञ', 'ण', 'न']
            }
            _ => return,
        };
        let word_start = self.text.tokens.last().map_or(0, |token| token.bytes.start);
        if let Some(length) = stem.strip_suffix(nasals).map(str::len)
            && length > word_start
        {
            letters.truncate(length);
            letters.push(ANUSVARA);
        }
    }

    fn append(&mut self, character: char, class: CharacterClass) {
        // A letter after a digit continues the word ("62A", "5th"); any other change starts one.
        let is_same_word = self.previous_class.is_some_and(|previous| {
            previous == class
                || (previous, class) == (CharacterClass::Digit, CharacterClass::OtherLetter)
        });
        let start = self.text.letters.len();
        self.text.letters.push(character);
        let end = self.text.letters.len();
        match self.text.tokens.last_mut() {
            Some(token) if is_same_word => token.bytes.end = end,
            _ => self.text.tokens.push(Token {
                bytes: start..end,
                case: LetterCase::Caseless,
                separator: self.pending_separator,
            }),
        }
        self.previous_class = Some(class);
        self.pending_separator = Separator::Space;
    }

    fn end_word(&mut self, separator: Separator) {
        self.previous_class = None;
        self.pending_separator = self.pending_separator.max(separator);
    }

    fn is_after_abbreviation(&self) -> bool {
        self.previous_class
            .is_some_and(|class| class != CharacterClass::Digit)
            && self.text.get_word(self.text.len() - 1).chars().count() <= MAX_ABBREVIATION_LENGTH
    }
}
