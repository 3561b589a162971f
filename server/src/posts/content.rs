//! The fields of a post that its owner writes, and their limits.

use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiResult, FieldErrorCode};
use crate::time::{get_ist_day_start, to_ist_date};
use crate::validation::Validator;

const TITLE_LENGTH: RangeInclusive<usize> = 5..=80;
const DESCRIPTION_LENGTH: RangeInclusive<usize> = 0..=500;
const ADDRESS_LENGTH: RangeInclusive<usize> = 1..=160;
const RADIUS_KM: RangeInclusive<i32> = 1..=MAX_RADIUS_KM;
pub const MAX_RADIUS_KM: i32 = 10;
/// Counts the first and the last day.
const MAX_DAY_COUNT: i64 = 90;
const MAX_DAYS_UNTIL_START: i64 = 365;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "post_kind", rename_all = "lowercase")]
pub enum PostKind {
    Offer,
    Event,
}

/// The category of a post or a business.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "category", rename_all = "lowercase")]
pub enum Category {
    Food,
    Grocery,
    Shopping,
    Health,
    Beauty,
    Fitness,
    Education,
    Services,
    Culture,
    Community,
    Other,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostInput {
    kind: PostKind,
    category: Category,
    #[schema(min_length = 5, max_length = 80)]
    title: String,
    #[schema(max_length = 500)]
    description: String,
    #[schema(min_length = 1, max_length = 160)]
    address: String,
    /// The first IST day.
    start_date: NaiveDate,
    /// The last IST day: today or later, and within 90 days counting both ends.
    end_date: NaiveDate,
    #[schema(minimum = 1, maximum = 10)]
    radius_km: i32,
    /// An id from `upload_image` that no other post uses.
    image_id: Option<Uuid>,
}

/// A validated [`PostInput`].
#[derive(Debug, PartialEq)]
pub struct PostContent {
    pub kind: PostKind,
    pub category: Category,
    pub title: String,
    pub description: String,
    pub address: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub radius_km: i32,
    pub image_id: Option<Uuid>,
}

impl PostInput {
    pub fn validate(self, now: DateTime<Utc>) -> ApiResult<PostContent> {
        let mut validator = Validator::default();
        let title = validator.check_text("title", &self.title, TITLE_LENGTH);
        let description =
            validator.check_text("description", &self.description, DESCRIPTION_LENGTH);
        let address = validator.check_text("address", &self.address, ADDRESS_LENGTH);
        validator.check_range("radiusKm", self.radius_km, RADIUS_KM);
        if let Some((field, code)) =
            find_date_error(self.start_date, self.end_date, to_ist_date(now))
        {
            validator.add_error(field, code);
        }
        validator.finish()?;

        Ok(PostContent {
            kind: self.kind,
            category: self.category,
            title,
            description,
            address,
            starts_at: get_ist_day_start(self.start_date),
            ends_at: get_ist_day_start(self.end_date) + TimeDelta::days(1) - TimeDelta::seconds(1),
            radius_km: self.radius_km,
            image_id: self.image_id,
        })
    }
}

/// A start in the past is valid, so that a running post can be edited.
fn find_date_error(
    start: NaiveDate,
    end: NaiveDate,
    today: NaiveDate,
) -> Option<(&'static str, FieldErrorCode)> {
    if end < start {
        Some(("endDate", FieldErrorCode::EndBeforeStart))
    } else if end < today {
        Some(("endDate", FieldErrorCode::DateInPast))
    } else if (end - start).num_days() >= MAX_DAY_COUNT {
        Some(("endDate", FieldErrorCode::DateRangeTooLong))
    } else if (start - today).num_days() > MAX_DAYS_UNTIL_START {
        Some(("startDate", FieldErrorCode::OutOfRange))
    } else {
        None
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    const NOW: DateTime<Utc> = DateTime::from_timestamp(1_800_000_000, 0).unwrap();

    fn offset_date(day_count: i64) -> NaiveDate {
        to_ist_date(NOW) + TimeDelta::days(day_count)
    }

    fn find_error(start_offset: i64, end_offset: i64) -> Option<FieldErrorCode> {
        find_date_error(
            offset_date(start_offset),
            offset_date(end_offset),
            offset_date(0),
        )
        .map(|(_, code)| code)
    }

    #[test]
    fn one_day_range_is_valid() {
        assert_eq!(find_error(0, 0), None);
    }

    #[test]
    fn range_has_at_most_90_days() {
        assert_eq!(find_error(0, 89), None);
        assert_eq!(find_error(0, 90), Some(FieldErrorCode::DateRangeTooLong));
    }

    #[test]
    fn range_may_start_but_not_end_in_the_past() {
        assert_eq!(find_error(-5, 0), None);
        assert_eq!(find_error(-5, -1), Some(FieldErrorCode::DateInPast));
    }

    #[test]
    fn range_starts_within_a_year() {
        assert_eq!(find_error(365, 365), None);
        assert_eq!(find_error(366, 366), Some(FieldErrorCode::OutOfRange));
    }

    proptest! {
        #![proptest_config(crate::text::build_seeded_config())]

        #[test]
        fn accepted_range_ends_after_its_start_and_within_90_days(start_offset in -100_i64..400, length in -5_i64..100) {
            let input = PostInput {
                kind: PostKind::Offer,
                category: Category::Food,
                title: "Chai at 10".into(),
                description: String::new(),
                address: "Vipul Khand".into(),
                start_date: offset_date(start_offset),
                end_date: offset_date(start_offset + length),
                radius_km: 1,
                image_id: None,
            };
            if let Ok(content) = input.validate(NOW) {
                prop_assert!(content.ends_at > content.starts_at.max(NOW));
                prop_assert!(content.ends_at <= content.starts_at + TimeDelta::days(90));
            }
        }
    }
}
