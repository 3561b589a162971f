//! Proposes the label of a neighbourhood that the gazetteer lacks.

use super::{City, Gazetteer};

/// Returns the words of `search_text` that precede a name of `city`, as they were typed.
pub(super) fn suggest_label(search_text: &str, city: &City) -> Option<String> {
    let words: Vec<&str> = search_text
        .split(|character: char| character == ',' || character.is_whitespace())
        .filter(|word| !word.is_empty())
        .collect();
    let is_city_name = |name_words: &[&str]| {
        Gazetteer::get()
            .resolve_city(&name_words.join(" "), Some(city.state))
            .is_some_and(|named_city| std::ptr::eq(named_city, city))
    };
    // The last name takes precedence ("Lucknow Road Lucknow"), and then the longest ("New Delhi").
    let name_start = (1..=words.len())
        .rev()
        .find_map(|end| (0..end).find(|&start| is_city_name(&words[start..end])))?;
    (name_start > 0).then(|| words[..name_start].join(" "))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn suggest_for_city(search_text: &str, city_name: &str) -> Option<String> {
        let city = Gazetteer::get().resolve_city(city_name, None).unwrap();
        suggest_label(search_text, city)
    }

    #[test]
    fn suggests_the_words_before_any_name_of_the_city() {
        for (search_text, city_name, expected) in [
            ("Shanti Enclave, lucknow", "Lucknow", "Shanti Enclave"),
            ("शांति एन्क्लेव लखनऊ", "Lucknow", "शांति एन्क्लेव"),
            ("Shanti Enclave Bangalore", "Bengaluru", "Shanti Enclave"),
            ("Shanti Enclave New Delhi", "Delhi", "Shanti Enclave"),
            ("Sector 9, Lucknow, UP 226010", "Lucknow", "Sector 9"),
        ] {
            let label = suggest_for_city(search_text, city_name);
            assert_eq!(label.as_deref(), Some(expected), "{search_text}");
        }
    }

    #[test]
    fn suggests_nothing_when_the_text_names_only_the_city() {
        for search_text in ["Delhi", "New Delhi", "del", "Delhi India"] {
            let label = suggest_for_city(search_text, "Delhi");
            assert_eq!(label, None, "{search_text}");
        }
    }
}
