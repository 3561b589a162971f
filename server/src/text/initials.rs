//! Converts initialisms between scripts: Hindi spells "MG" by its letter names, एमजी.

/// The normalized Hindi names of the letters "a" to "z".
const LETTER_NAMES: [&str; 26] = [
    "ए",
    "बी",
    "सी",
    "डी",
    "ई",
    "एफ",
    "जी",
    "एच",
    "आई",
    "जे",
    "के",
    "एल",
    "एम",
    "एन",
    "ओ",
    "पी",
    "क्यू",
    "आर",
    "एस",
    "टी",
    "यू",
    "वी",
    "डब्ल्यू",
    "एक्स",
    "वाई",
    "जेड",
];

/// Returns the Hindi spelling of the normalized `initials`, or `None` unless all are Latin letters.
pub fn spell_initials(initials: &str) -> Option<String> {
    initials
        .bytes()
        .map(|letter| {
            let index = letter.checked_sub(b'a')?;
            LETTER_NAMES.get(usize::from(index)).copied()
        })
        .collect()
}

/// Returns the Latin initials that the normalized Hindi `word` spells, if it is only letter names.
pub fn parse_initials(word: &str) -> Option<String> {
    if word.is_empty() {
        return Some(String::new());
    }
    ('a'..='z').zip(LETTER_NAMES).find_map(|(letter, name)| {
        let rest = parse_initials(word.strip_prefix(name)?)?;
        Some(format!("{letter}{rest}"))
    })
}
