//! What Gemini is sent, and the shape of its reply. Headline and event text appears only as JSON
//! string values in the user message. Short refs (`H1`, `W`, `E1`) stand for the sources.

use std::sync::LazyLock;

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

use super::content::BriefHeadline;
use super::request::{BriefRequest, BriefTemperatureUnit, BriefWeather};
use crate::language::Language;
use crate::time::to_ist_date;
use crate::{news, posts};

pub const WEATHER_REF: &str = "W";
const MAX_SUMMARY_LENGTH: usize = 300;

pub static DRAFT_SCHEMA: LazyLock<Value> = LazyLock::new(|| {
    let build_object = |properties: Value| {
        let names: Vec<_> = properties
            .as_object()
            .into_iter()
            .flat_map(|map| map.keys())
            .collect();
        json!({ "type": "object", "properties": properties, "required": names })
    };
    let string = json!({ "type": "string" });
    let strings = json!({ "type": "array", "items": string });
    let sentences = json!({ "type": "array", "items": build_object(json!({ "source": string, "text": string })) });
    build_object(json!({
        "opening": build_object(json!({ "sources": strings, "text": string })),
        "news": sentences,
        "weather": strings,
        "events": sentences,
    }))
});

/// Gemini's reply, before its sources and length are checked.
#[derive(Default, Deserialize)]
pub struct Draft {
    pub opening: DraftOpening,
    pub news: Vec<DraftSentence>,
    pub weather: Vec<String>,
    pub events: Vec<DraftSentence>,
}

#[derive(Default, Deserialize)]
pub struct DraftOpening {
    pub text: String,
    #[serde(default)]
    pub sources: Vec<String>,
}

#[derive(Deserialize)]
pub struct DraftSentence {
    pub text: String,
    #[serde(default)]
    pub source: String,
}

/// An item of the prompt: the `data` that Gemini sees, and the `source` that a reader can open.
#[derive(Serialize)]
pub struct PromptItem<Source> {
    #[serde(rename = "ref")]
    pub reference: String,
    #[serde(flatten)]
    pub data: Value,
    #[serde(skip)]
    pub source: Source,
}

#[derive(Default, Serialize)]
pub struct Prompt {
    pub language: Language,
    pub version: u8,
    pub headlines: Vec<PromptItem<BriefHeadline>>,
    pub weather: Option<Value>,
    pub events: Vec<PromptItem<Uuid>>,
}

impl Prompt {
    /// Loads the text of the request's headlines and live events, in the request's order.
    pub async fn load(
        pool: &PgPool,
        request: &BriefRequest,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        let headlines = news::load_headlines(pool, &request.headline_ids, now).await?;
        let events = posts::load_live_events(pool, &request.event_ids, now).await?;

        Ok(Self {
            language: request.language,
            version: request.regeneration_index,
            headlines: (1..).zip(headlines).map(describe_headline).collect(),
            weather: (request.weather.as_ref())
                .filter(|weather| **weather != BriefWeather::default())
                .map(|weather| describe_weather(weather, request.temperature_unit)),
            events: (1..).zip(events).map(describe_event).collect(),
        })
    }

    pub fn is_empty(&self) -> bool {
        self.headlines.is_empty() && self.weather.is_none() && self.events.is_empty()
    }

    pub fn get_instruction(&self) -> &'static str {
        match self.language {
            Language::En => include_str!("instructions/en.txt"),
            Language::Hi => include_str!("instructions/hi.txt"),
        }
    }

    pub fn render_input(&self, now: DateTime<Utc>) -> String {
        let mut input = json!(self);
        input["today"] = format_date(now).into();
        input.to_string()
    }

    pub fn list_event_ids(&self) -> Vec<Uuid> {
        self.events.iter().map(|event| event.source).collect()
    }

    /// Identifies the requests that share one brief. Editing an event changes it.
    pub fn compute_key(&self, day: NaiveDate) -> Vec<u8> {
        let headline_ids: Vec<_> = self.headlines.iter().map(|item| &item.source.id).collect();
        let identity = json!([day, self, headline_ids, self.list_event_ids()]);
        Sha256::digest(identity.to_string()).to_vec()
    }
}

/// Includes the weekday, which a model often gets wrong when it has to derive it.
fn format_date(instant: DateTime<Utc>) -> String {
    to_ist_date(instant).format("%A %Y-%m-%d").to_string()
}

fn describe_headline((number, headline): (u8, news::StoredHeadline)) -> PromptItem<BriefHeadline> {
    PromptItem {
        reference: format!("H{number}"),
        data: json!({
            "title": headline.title,
            "summary": headline.summary.chars().take(MAX_SUMMARY_LENGTH).collect::<String>(),
            "publishedOn": format_date(headline.published_at),
        }),
        source: BriefHeadline {
            id: headline.id.to_string(),
            title: headline.title,
            link: headline.link,
            source_name: headline.source_name,
        },
    }
}

fn describe_weather(weather: &BriefWeather, unit: BriefTemperatureUnit) -> Value {
    json!({
        "ref": WEATHER_REF,
        "low": weather.min_temp_c.map(|celsius| unit.format_temperature(celsius)),
        "high": weather.max_temp_c.map(|celsius| unit.format_temperature(celsius)),
        "conditions": weather.weather_code,
        "rainProbabilityPercent": weather.rain_probability,
        "uvIndex": weather.uv_index,
        "usAqi": weather.aqi,
    })
}

fn describe_event((number, event): (u8, posts::LiveEvent)) -> PromptItem<Uuid> {
    PromptItem {
        reference: format!("E{number}"),
        data: json!({
            "title": event.title,
            "organizer": event.business_name,
            "address": event.address,
            "firstDay": format_date(event.starts_at),
            "lastDay": format_date(event.ends_at),
        }),
        source: event.id,
    }
}
