//! Validation of request fields. Lengths count Unicode code points, as in the app.

use std::ops::RangeInclusive;

use crate::error::{ApiError, ApiResult, FieldError, FieldErrorCode};

const PHONE_DIGIT_COUNT: RangeInclusive<usize> = 3..=15;

/// Collects the errors of all fields, so that one response reports them together.
/// The values that the `check_` methods return are valid only if [`Validator::finish`] succeeds.
#[derive(Default)]
pub struct Validator {
    errors: Vec<FieldError>,
}

impl Validator {
    pub fn add_error(&mut self, field: &str, code: FieldErrorCode) {
        self.errors.push(FieldError {
            field: field.to_owned(),
            code,
        });
    }

    /// Returns `value` trimmed. Rejects control characters other than tabs and line breaks.
    pub fn check_text(
        &mut self,
        field: &str,
        value: &str,
        length: RangeInclusive<usize>,
    ) -> String {
        let text = value.trim();
        if let Some(code) = find_text_error(text, length) {
            self.add_error(field, code);
        }
        text.to_owned()
    }

    /// Returns `value` as [`normalize_phone`] does.
    pub fn check_phone(&mut self, field: &str, value: &str) -> String {
        normalize_phone(value).unwrap_or_else(|| {
            self.add_error(field, FieldErrorCode::InvalidPhone);
            String::new()
        })
    }

    pub fn check_range<T: PartialOrd>(&mut self, field: &str, value: T, range: RangeInclusive<T>) {
        if !range.contains(&value) {
            self.add_error(field, FieldErrorCode::OutOfRange);
        }
    }

    pub fn finish(self) -> ApiResult<()> {
        if self.errors.is_empty() {
            Ok(())
        } else {
            Err(ApiError::invalid_fields(self.errors))
        }
    }
}

fn find_text_error(text: &str, length: RangeInclusive<usize>) -> Option<FieldErrorCode> {
    let code_point_count = text.chars().count();
    let is_forbidden =
        |character: char| character.is_control() && !matches!(character, '\t' | '\n' | '\r');

    if code_point_count > *length.end() {
        Some(FieldErrorCode::TooLong)
    } else if code_point_count < *length.start() {
        Some(if text.is_empty() {
            FieldErrorCode::Required
        } else {
            FieldErrorCode::TooShort
        })
    } else {
        text.contains(is_forbidden)
            .then_some(FieldErrorCode::Invalid)
    }
}

/// Converts a phone number as people type it to 3 to 15 ASCII digits with an optional leading `+`.
/// Never adds or removes a country or trunk prefix.
pub fn normalize_phone(text: &str) -> Option<String> {
    let mut phone = String::new();
    for character in text.chars() {
        match character {
            '0'..='9' => phone.push(character),
            '०'..='९' => {
                phone.push(char::from_digit(u32::from(character) - u32::from('०'), 10)?)
            }
            '+' if phone.is_empty() => phone.push('+'),
            '-' | '\u{2010}'..='\u{2015}' | '(' | ')' | '.' => {}
            // Contact apps wrap a copied number in bidirectional formatting characters.
            '\u{200e}' | '\u{200f}' | '\u{202a}'..='\u{202e}' => {}
            _ if character.is_whitespace() => {}
            _ => return None,
        }
    }
    let digit_count = phone.trim_start_matches('+').len();
    PHONE_DIGIT_COUNT.contains(&digit_count).then_some(phone)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    #[test]
    fn normalizes_typed_phone_numbers() {
        for (typed, expected) in [
            ("112", "112"),
            ("+91 98765 43210", "+919876543210"),
            ("(022) 2262-0111", "02222620111"),
            ("(+91) ९८७६५ ४३२१०", "+919876543210"),
            ("\u{202a}1800–11–4000\u{202c}", "1800114000"),
        ] {
            assert_eq!(normalize_phone(typed).as_deref(), Some(expected), "{typed}");
        }
    }

    #[test]
    fn rejects_text_that_is_not_one_phone_number() {
        for typed in [
            "",
            "12",
            "+12",
            "1234567890123456",
            "98+765",
            "100/112",
            "call 112",
        ] {
            assert_eq!(normalize_phone(typed), None, "{typed}");
        }
    }

    #[test]
    fn text_length_counts_code_points() {
        assert_eq!(find_text_error("दिल्ली", 6..=6), None);
    }

    #[test]
    fn text_errors_name_the_broken_rule() {
        for (text, expected) in [
            ("", FieldErrorCode::Required),
            ("a", FieldErrorCode::TooShort),
            ("abcde", FieldErrorCode::TooLong),
            ("a\0b", FieldErrorCode::Invalid),
        ] {
            assert_eq!(find_text_error(text, 2..=4), Some(expected), "{text:?}");
        }
    }

    proptest! {
        #![proptest_config(crate::text::build_seeded_config())]

        #[test]
        fn phone_normalization_is_idempotent(typed in "\\+?([0-9०-९][ ()-]{0,2}){3,15}") {
            let phone = normalize_phone(&typed).unwrap();

            prop_assert_eq!(normalize_phone(&phone), Some(phone));
        }
    }
}
