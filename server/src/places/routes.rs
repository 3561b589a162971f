//! Routes for place search and reverse geocoding.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::label::suggest_label;
use super::{SearchResult, nearby, search};
use crate::accounts::CurrentAccount;
use crate::compute;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::geo::Point;
use crate::state::AppState;
use crate::validation::Validator;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_places))
        .routes(routes!(list_nearby_places))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchParameters {
    /// A neighbourhood, a city, both, or a PIN, in Latin or Devanagari.
    #[param(min_length = 2, max_length = 100)]
    q: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct NearbyParameters {
    /// Latitude, rounded to 2 decimals.
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    /// Longitude, rounded to 2 decimals.
    #[param(minimum = -180, maximum = 180)]
    lon: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum PlaceKind {
    City,
    Neighbourhood,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Place)]
struct PlaceResponse {
    id: String,
    kind: PlaceKind,
    /// The neighbourhood's name, or the city's when `kind` is `city`.
    label: &'static str,
    /// Null for the names that come from postal data.
    #[schema(required)]
    label_hi: Option<&'static str>,
    city: &'static str,
    city_hi: &'static str,
    state: &'static str,
    state_hi: &'static str,
    lat: f64,
    lon: f64,
    /// For a city, the words of the query before its name: a neighbourhood that is not listed.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    suggested_label: Option<String>,
}

impl From<SearchResult> for PlaceResponse {
    fn from(result: SearchResult) -> Self {
        let SearchResult { city, locality } = result;
        let city_id = format!("{}/{}", city.state, city.name);
        let (id, kind, label, label_hi, point) = match locality {
            Some(locality) => (
                format!("{city_id}/{}/{}", locality.pin, locality.name),
                PlaceKind::Neighbourhood,
                locality.name,
                locality.name_hi,
                locality.point,
            ),
            None => (
                city_id,
                PlaceKind::City,
                city.name,
                Some(city.name_hi),
                city.point,
            ),
        };
        Self {
            id,
            kind,
            label,
            label_hi,
            city: city.name,
            city_hi: city.name_hi,
            state: city.state,
            state_hi: city.state_hi,
            lat: point.lat,
            lon: point.lon,
            suggested_label: None,
        }
    }
}

/// Searches the gazetteer. When only the city of the query is known, the results include that city.
#[utoipa::path(get, path = "/places", tag = "places", params(SearchParameters),
    responses((status = OK, description = "At most 10 places, best first", body = [PlaceResponse])))]
async fn search_places(
    _: CurrentAccount,
    Query(parameters): Query<SearchParameters>,
) -> ApiResult<Json<Vec<PlaceResponse>>> {
    let mut validator = Validator::default();
    let text = validator.check_text("q", &parameters.q, 2..=100);
    validator.finish()?;
    run_lookup(move || {
        let results = search(&text).into_iter();
        results.map(|result| build_match(result, &text)).collect()
    })
    .await
}

fn build_match(result: SearchResult, search_text: &str) -> PlaceResponse {
    let suggested_label = match result.locality {
        Some(_) => None,
        None => suggest_label(search_text, result.city),
    };
    PlaceResponse {
        suggested_label,
        ..result.into()
    }
}

/// Lists the places that can be nearest to a point before it was rounded; the device picks one.
#[utoipa::path(get, path = "/places/nearby", tag = "places", params(NearbyParameters),
    responses((status = OK, description = "Nearest first; empty outside India", body = [PlaceResponse])))]
async fn list_nearby_places(
    _: CurrentAccount,
    Query(NearbyParameters { lat, lon }): Query<NearbyParameters>,
) -> ApiResult<Json<Vec<PlaceResponse>>> {
    let mut validator = Validator::default();
    validator.check_range("lat", lat, -90.0..=90.0);
    validator.check_range("lon", lon, -180.0..=180.0);
    validator.finish()?;
    run_lookup(move || {
        let places = nearby::find_candidates(Point { lat, lon }).into_iter();
        places
            .map(|place| SearchResult::from(place).into())
            .collect()
    })
    .await
}

/// Runs `lookup` on a compute thread, because it also waits while the indexes are being built.
async fn run_lookup(
    lookup: impl FnOnce() -> Vec<PlaceResponse> + Send + 'static,
) -> ApiResult<Json<Vec<PlaceResponse>>> {
    let places = compute::spawn_task(lookup).await;
    places.map(Json).map_err(ApiError::internal)
}
