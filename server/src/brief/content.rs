//! A finished brief, as it is stored and sent.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefContent {
    /// The opening and the three sections as paragraphs, in fewer than 180 words.
    pub text: String,
    pub generated_at: DateTime<Utc>,
    pub opening: BriefSentence,
    pub sections: BriefSections,
    /// The headlines that the sentences cite.
    pub headlines: Vec<BriefHeadline>,
}

/// No section is empty: one without data has a fixed sentence that says so.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct BriefSections {
    pub news: Vec<BriefSentence>,
    pub weather: Vec<BriefSentence>,
    pub events: Vec<BriefSentence>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefSentence {
    pub text: String,
    /// The ids of the headlines and events that the sentence is based on.
    pub source_ids: Vec<String>,
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefHeadline {
    pub id: String,
    pub title: String,
    pub link: String,
    pub source_name: String,
}
