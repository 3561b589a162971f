//! Conversion of a feed's HTML fragments to plain text.

use std::sync::LazyLock;

use html_escape::decode_html_entities;
use regex::Regex;

/// Matches tags that occur inside a word or sentence and leave no space behind.
static INLINE_TAG: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i-u:</?(?:a|b|em|font|i|mark|small|span|strong|sub|sup|u))(?:\s[^<>]*=[^<>]*)?>")
        .expect("the inline tag pattern is valid")
});

/// Matches all other markup. Bracketed text such as `<ward 5>` is not markup: an unknown tag
/// must have an attribute or be an end tag.
static BLOCK_MARKUP: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?xsi)
          <(?:script|style)[\s>] .*? (?: </(?:script|style)> | \z )
        | <!-- .*? (?: --> | \z )
        | <(?:blockquote|br|div|figcaption|figure|h[1-6]|hr|li|ol|p|table|tbody|td|tr|ul) \s* /?>
        | <[a-z][a-z0-9:]* \s [^<>]* = [^<>]* >
        | </[a-z][a-z0-9:]* \s* >",
    )
    .expect("the block markup pattern is valid")
});

/// Returns the text of `html` on one line, without tags, entities or control characters, and
/// truncated with an ellipsis to `max_length` code points.
pub fn extract_text(html: &str, max_length: usize) -> String {
    // Two passes, because publishers escape text that their editor had already escaped.
    let decoded = decode_html_entities(html);
    let decoded = decode_html_entities(&decoded);
    let text = INLINE_TAG.replace_all(&decoded, "");
    let text = BLOCK_MARKUP.replace_all(&text, " ");
    truncate_text(collapse_whitespace(&text), max_length)
}

fn collapse_whitespace(text: &str) -> String {
    let mut output = String::with_capacity(text.len());
    for character in text.chars() {
        if character.is_whitespace() {
            if !output.is_empty() && !output.ends_with(' ') {
                output.push(' ');
            }
        } else if !character.is_control() {
            output.push(character);
        }
    }
    output.truncate(output.trim_end().len());
    output
}

fn truncate_text(text: String, max_length: usize) -> String {
    if text.chars().nth(max_length).is_none() {
        return text;
    }
    let prefix: String = text.chars().take(max_length - 1).collect();
    let whole_words = prefix.rsplit_once(' ').map_or(&*prefix, |(words, _)| words);
    format!("{whole_words}…")
}
