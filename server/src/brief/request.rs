//! The body of `POST /brief`. It has ids and numbers only, so no client text reaches Gemini.

use std::ops::RangeInclusive;

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiResult, FieldErrorCode};
use crate::language::Language;
use crate::news::HeadlineId;
use crate::validation::Validator;

const MAX_HEADLINE_COUNT: usize = 10;
const MAX_EVENT_COUNT: usize = 5;
const TEMPERATURE_RANGE_C: RangeInclusive<f64> = -90.0..=70.0;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefRequest {
    /// Most important first. Unknown and expired ids are ignored.
    #[schema(max_items = 10)]
    pub headline_ids: Vec<HeadlineId>,
    /// Ids of posts that are not live events are ignored.
    #[schema(max_items = 5)]
    pub event_ids: Vec<Uuid>,
    pub weather: Option<BriefWeather>,
    pub temperature_unit: BriefTemperatureUnit,
    pub language: Language,
    /// 0 for a day's first brief in an area and language, then 1 to 3 for its regenerations.
    pub regeneration_index: u8,
}

/// Today's weather. A value that is unavailable is null.
#[derive(Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefWeather {
    pub min_temp_c: Option<f64>,
    pub max_temp_c: Option<f64>,
    /// A WMO weather code.
    pub weather_code: Option<u8>,
    /// In percent.
    pub rain_probability: Option<u8>,
    pub uv_index: Option<u8>,
    /// On the US scale.
    pub aqi: Option<u16>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum BriefTemperatureUnit {
    Celsius,
    Fahrenheit,
}

impl BriefTemperatureUnit {
    pub fn format_temperature(self, celsius: f64) -> String {
        match self {
            Self::Celsius => format!("{} °C", celsius.round() as i32),
            Self::Fahrenheit => format!("{} °F", (celsius * 1.8 + 32.0).round() as i32),
        }
    }
}

impl BriefRequest {
    pub fn validate(&self) -> ApiResult<()> {
        let mut validator = Validator::default();
        if self.headline_ids.len() > MAX_HEADLINE_COUNT {
            validator.add_error("headlineIds", FieldErrorCode::TooLong);
        }
        if self.event_ids.len() > MAX_EVENT_COUNT {
            validator.add_error("eventIds", FieldErrorCode::TooLong);
        }
        if let Some(weather) = &self.weather {
            for (field, value, range) in [
                ("weather.minTempC", weather.min_temp_c, TEMPERATURE_RANGE_C),
                ("weather.maxTempC", weather.max_temp_c, TEMPERATURE_RANGE_C),
                (
                    "weather.rainProbability",
                    weather.rain_probability.map(f64::from),
                    0.0..=100.0,
                ),
            ] {
                if let Some(value) = value {
                    validator.check_range(field, value, range);
                }
            }
        }
        validator.finish()
    }
}
