//! Reads the word lists in `data/news`.

/// Returns the key and the phrases of each `key: phrase, phrase` line, skipping blank lines and
/// `#` comments.
///
/// # Panics
///
/// On a line without a colon. The lists are compiled into the binary, so that is a build defect.
pub fn parse_word_list(list: &str) -> impl Iterator<Item = (&str, Vec<&str>)> {
    list.lines()
        .filter(|line| !line.trim().is_empty() && !line.starts_with('#'))
        .map(|line| {
            let Some((key, phrases)) = line.split_once(':') else {
                panic!("word list line has no colon: {line}");
            };
            (key.trim(), split_phrases(phrases))
        })
}

/// Splits a comma-separated list of `phrases`.
pub fn split_phrases(phrases: &str) -> Vec<&str> {
    phrases
        .split(',')
        .map(str::trim)
        .filter(|phrase| !phrase.is_empty())
        .collect()
}
