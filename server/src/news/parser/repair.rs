//! Repair of the XML mistakes that make feed-rs reject a feed or truncate a title.

use std::sync::LazyLock;

use regex::bytes::Regex;

use super::{MAX_ELEMENT_COUNT, ParseError};

/// Elements whose content is text. Markup inside them is escaped instead of parsed.
const TEXT_ELEMENTS: [&[u8]; 5] = [
    b"title",
    b"description",
    b"summary",
    b"content",
    b"content:encoded",
];

/// Matches a CDATA section, a comment, a tag, a stray `<`, or an `&` with its reference.
static TOKEN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?xs-u)
          <!\[CDATA\[ (?: [^\]] | \][^\]] | \]\]+[^\]>] )* (?: \]\]+> | \]*\z )
        | <!-- .*? (?: --> | \z )
        | </?[A-Za-z][^<>\s/&]* (?: [^<>&]* > )?
        | <
        | & (?: (?: amp|lt|gt|quot|apos | \#[0-9]+ | \#x[0-9A-Fa-f]+ ) ; )?",
    )
    .expect("the XML token pattern is valid")
});

/// Returns `xml` with bare ampersands and markup inside text elements escaped, and with
/// references to invalid characters blanked. CDATA sections and comments are copied unchanged.
pub fn repair_xml(xml: &[u8]) -> Result<Vec<u8>, ParseError> {
    let mut output = Vec::with_capacity(xml.len() + xml.len() / 16);
    let mut open_text_element = None;
    let mut copied_length = 0;
    let mut element_count = 0;
    for token in TOKEN.find_iter(xml) {
        output.extend_from_slice(&xml[copied_length..token.start()]);
        copied_length = token.end();
        element_count += usize::from(open_text_element.is_none() && is_start_tag(token.as_bytes()));
        if element_count > MAX_ELEMENT_COUNT {
            return Err(ParseError::TooManyElements);
        }
        match token.as_bytes() {
            b"&" => output.extend_from_slice(b"&amp;"),
            b"<" if open_text_element.is_some() => output.extend_from_slice(b"&lt;"),
            reference @ [b'&', b'#', ..] if !is_valid_character_reference(reference) => {
                output.push(b' ')
            }
            tag @ [b'<', b'/' | b'A'..=b'Z' | b'a'..=b'z', ..] => {
                open_text_element = copy_tag(tag, open_text_element, &mut output);
            }
            token => output.extend_from_slice(token),
        }
    }
    output.extend_from_slice(&xml[copied_length..]);
    Ok(output)
}

fn is_start_tag(token: &[u8]) -> bool {
    token.starts_with(b"<") && !matches!(token.get(1), Some(b'/' | b'!'))
}

/// Appends `tag` to `output` and returns the name of the text element that is open after it.
fn copy_tag<'a>(
    tag: &'a [u8],
    open_text_element: Option<&'a [u8]>,
    output: &mut Vec<u8>,
) -> Option<&'a [u8]> {
    let name = get_tag_name(tag);
    let is_end_tag = tag.starts_with(b"</");
    let Some(open_name) = open_text_element else {
        output.extend_from_slice(tag);
        let opens_text = !is_end_tag && !tag.ends_with(b"/>") && TEXT_ELEMENTS.contains(&name);
        return opens_text.then_some(name);
    };
    // The end of the item also ends an unclosed text element, so later items stay intact.
    if is_end_tag && [open_name, b"item", b"entry"].contains(&name) {
        output.extend_from_slice(tag);
        return None;
    }
    output.extend_from_slice(b"&lt;");
    output.extend_from_slice(&tag[1..]);
    open_text_element
}

fn get_tag_name(tag: &[u8]) -> &[u8] {
    tag.split(|byte| byte.is_ascii_whitespace() || b"</>".contains(byte))
        .find(|part| !part.is_empty())
        .unwrap_or_default()
}

/// `reference` has the form `&#123;` or `&#x7B;`.
fn is_valid_character_reference(reference: &[u8]) -> bool {
    let number = String::from_utf8_lossy(&reference[2..reference.len() - 1]);
    let code_point = match number.strip_prefix('x') {
        Some(digits) => u32::from_str_radix(digits, 16),
        None => number.parse(),
    };
    code_point.is_ok_and(|code_point| code_point != 0 && char::from_u32(code_point).is_some())
}
