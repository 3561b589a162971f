//! Extracts a number that can be dialled from anywhere in India from a cell of an import file.

use std::sync::LazyLock;

use regex::Regex;

use super::rows::RowIssue;
use crate::validation::normalize_phone;

/// A spreadsheet writes a long number as `9.19877E+11`, which loses its last digits.
static SCIENTIFIC_NOTATION: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\d[eE][+-]?\d").expect("the pattern is valid"));
/// A short code such as 100 or 1066. Later in a list, `2345101/102` abbreviates a second line.
static LEADING_SHORT_CODE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(1[0-9]{2,4})(\.0)?\s*($|[,;/|])").expect("the pattern is valid")
});
static CANDIDATE: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\+?\d[\d\p{Zs}\p{Pd}()]*").expect("the pattern is valid"));

/// Returns the first complete number in `cell`. An area code or a missing digit is never inferred.
pub fn extract_phone(cell: &str) -> Option<String> {
    if SCIENTIFIC_NOTATION.is_match(cell) {
        return None;
    }
    if let Some(captures) = LEADING_SHORT_CODE.captures(cell) {
        return Some(captures[1].to_owned());
    }
    CANDIDATE
        .find_iter(cell)
        .find_map(|candidate| parse_complete_number(candidate.as_str()))
}

/// Returns the first complete number in `cells`, and warns if they hold only incomplete ones.
pub fn extract_first_phone(cells: &[&str], warnings: &mut Vec<RowIssue>) -> Option<String> {
    let phone = cells.iter().find_map(|cell| extract_phone(cell));
    if phone.is_none()
        && let Some(cell) = cells.iter().find(|cell| !cell.is_empty())
    {
        warnings.push(RowIssue::IncompletePhone(cell.to_string()));
    }
    phone
}

fn parse_complete_number(text: &str) -> Option<String> {
    let digits = normalize_phone(text)?;
    // 9112345678 is a mobile number, whereas the separator in `91 12345678` marks a country code.
    let has_bare_country_code =
        text.starts_with("91 ") || text.starts_with("91-") || digits.len() >= 12;
    let national_number = digits
        .strip_prefix("+91")
        .or_else(|| digits.strip_prefix("0091"))
        .or_else(|| digits.strip_prefix("91").filter(|_| has_bare_country_code))
        .unwrap_or(&digits);
    let subscriber_number = national_number.strip_prefix('0').unwrap_or(national_number);

    // 0180 and 0186 are area codes, so only a number without the trunk prefix can be toll-free.
    if national_number.starts_with("1800") || national_number.starts_with("1860") {
        let is_complete = (10..=13).contains(&national_number.len());
        return is_complete.then(|| national_number.to_owned());
    }
    let first_digit = subscriber_number.chars().next()?;
    let is_placeholder = subscriber_number.chars().all(|digit| digit == first_digit);
    let is_complete = subscriber_number.len() == 10 && matches!(first_digit, '1'..='9');
    (is_complete && !is_placeholder).then(|| format!("+91{subscriber_number}"))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::extract_phone;

    #[test]
    fn every_prefix_gives_the_international_form() {
        for cell in [
            "0522-0000123",
            "(0522) 0000123",
            "+91 522 000 0123",
            "+91 (0) 522 0000123",
            "91 522 0000123",
            "915220000123",
            "0091 522 0000123",
            "5220000123",
            "5220000123.0",
            "०५२२-००००१२३",
            "Ph: 0522 0000123 ext 12",
        ] {
            let phone = extract_phone(cell);
            assert_eq!(phone.as_deref(), Some("+915220000123"), "{cell}");
        }
    }

    #[test]
    fn first_complete_number_of_a_list_is_taken() {
        for cell in [
            "0522-0000123;0522-0000124",
            "0000124, 0522-0000123",
            "0522-0000123/24/25",
            "0522-0000123\n0522-0000124",
        ] {
            let phone = extract_phone(cell);
            assert_eq!(phone.as_deref(), Some("+915220000123"), "{cell}");
        }
    }

    #[test]
    fn short_codes_and_toll_free_numbers_get_no_country_code() {
        assert_eq!(extract_phone("100; 112").as_deref(), Some("100"));
        let phone = extract_phone("+91 1800-000-0123");
        assert_eq!(phone.as_deref(), Some("18000000123"));
    }

    #[test]
    fn incomplete_or_damaged_numbers_are_not_guessed() {
        for cell in [
            "2000123",
            "0522 000012",
            "+91 522 00001",
            "91 522 00001",
            "2000101/102",
            "2000101 2000102",
            "9.15220E+11",
            "9,1522000012E+11",
            "9999999999",
            "+44 20 7946 0000",
            "0",
        ] {
            assert_eq!(extract_phone(cell), None, "{cell}");
        }
    }

    proptest! {
        #![proptest_config(crate::text::build_seeded_config())]

        #[test]
        fn extracted_digits_occur_in_the_cell(cell in "[0-9]{0,6}[-+ ,/()]{0,2}[0-9]{0,12}") {
            if let Some(phone) = extract_phone(&cell) {
                let digits: String = cell.chars().filter(char::is_ascii_digit).collect();
                prop_assert!(digits.contains(phone.trim_start_matches("+91")));
            }
        }
    }
}
