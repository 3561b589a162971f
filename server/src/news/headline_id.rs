//! The id of a headline or a story.

use std::fmt;

use serde::de::Error;
use serde::{Deserialize, Deserializer, Serialize, Serializer};
use utoipa::ToSchema;

/// A 64-bit hash of the article's link, written as 16 hexadecimal digits.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, ToSchema, sqlx::Type)]
#[schema(value_type = String, pattern = "^[0-9a-f]{16}$")]
#[sqlx(transparent)]
pub struct HeadlineId(pub i64);

impl From<i64> for HeadlineId {
    fn from(hash: i64) -> Self {
        Self(hash)
    }
}

impl fmt::Display for HeadlineId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{:016x}", self.0)
    }
}

impl Serialize for HeadlineId {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

impl<'de> Deserialize<'de> for HeadlineId {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let text = String::deserialize(deserializer)?;
        match u64::from_str_radix(&text, 16) {
            Ok(hash) if text.len() == 16 => Ok(Self(hash.cast_signed())),
            _ => Err(D::Error::custom("expected 16 hexadecimal digits")),
        }
    }
}

#[cfg(test)]
mod tests {
    use serde_json::{from_value, json};

    use super::*;

    #[test]
    fn round_trips_through_json() {
        for id in [0, 1, -1, i64::MIN].map(HeadlineId) {
            assert_eq!(from_value::<HeadlineId>(json!(id)).unwrap(), id);
        }
    }

    #[test]
    fn rejects_other_text() {
        for text in ["", "abc", "zzzzzzzzzzzzzzzz"] {
            assert!(from_value::<HeadlineId>(json!(text)).is_err(), "{text}");
        }
    }
}
