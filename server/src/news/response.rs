//! The body of `GET /headlines`.

use serde::Serialize;
use utoipa::ToSchema;

use super::city_list::Headline;
use crate::language::Language;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HeadlineList {
    /// Newest first, at most 200, none older than 72 hours.
    pub headlines: Vec<Headline>,
    /// The languages in which the city has a feed of its own.
    pub feed_languages: Vec<Language>,
}
