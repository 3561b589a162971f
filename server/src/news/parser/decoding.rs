//! Conversion of a response body to UTF-8 XML that is safe to hand to feed-rs.

use std::sync::LazyLock;

use encoding_rs::{Encoding, UTF_8};
use regex::{Regex, bytes};

/// Only the start of a body is searched for its XML declaration.
const DECLARATION_SEARCH_BYTES: usize = 1024;

static DECLARED_ENCODING: LazyLock<bytes::Regex> = LazyLock::new(|| {
    bytes::Regex::new(r#"(?-u)<\?xml\s[^>]*encoding\s*=\s*["']([\w-]+)"#)
        .expect("the encoding pattern is valid")
});

/// feed-rs 3.0.0 panics on an encoding declared after the first 64 bytes, guesses UTF-16 from NUL
/// characters, and needs quadratic memory for nested `xml:base` attributes. Its Media RSS parser
/// overflows the stack on nested groups and copies an item's media data into each group; without
/// their namespace, those elements are skipped.
static UNSAFE_SYNTAX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r#"<\?xml[^>]*>?|\x00|xml:base\s*=\s*(?:"[^"]*"|'[^']*')|search\.yahoo\.com/mrss/"#)
        .expect("the unsafe syntax pattern is valid")
});

/// Decodes `body` by its byte-order mark, else by its declaration, else as UTF-8. An invalid byte
/// becomes U+FFFD. The result starts at the first tag and has no XML declaration.
pub fn decode_document(body: &[u8]) -> String {
    let declared_encoding = DECLARED_ENCODING
        .captures(&body[..body.len().min(DECLARATION_SEARCH_BYTES)])
        .and_then(|captures| Encoding::for_label(&captures[1]))
        // A declaration that is readable as ASCII cannot be in UTF-16, whatever it says.
        .map_or(UTF_8, Encoding::output_encoding);
    let (text, _, _) = declared_encoding.decode(body);
    let document = text.find('<').map_or("", |index| &text[index..]);
    UNSAFE_SYNTAX.replace_all(document, " ").into_owned()
}
