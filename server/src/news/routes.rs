//! The route that serves an area's headlines.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::{IntoResponse, Response};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::city_list::ListKey;
use super::response::HeadlineList;
use crate::accounts::CurrentAccount;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::language::Language;
use crate::places::Gazetteer;
use crate::state::AppState;
use crate::validation::Validator;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_headlines))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct HeadlineQuery {
    /// A current or former name, in either script.
    #[param(min_length = 1, max_length = 100)]
    city: String,
    /// Without it, the most populous city of that name is meant.
    #[param(max_length = 100)]
    state: Option<String>,
    /// Free text in either script. It is never stored or logged.
    #[param(max_length = 60)]
    neighbourhood: Option<String>,
    language: Language,
}

/// Lists a city's headlines, each scoped to the neighbourhood or to the city. A city that the
/// gazetteer lacks has no headlines and no feed languages.
#[utoipa::path(get, path = "/headlines", tag = "news", params(HeadlineQuery),
    responses((status = OK, description = "The area's headlines", body = HeadlineList)))]
async fn list_headlines(
    State(state): State<AppState>,
    _: CurrentAccount,
    Query(query): Query<HeadlineQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let mut validator = Validator::default();
    let city_name = validator.check_text("city", &query.city, 1..=100);
    let state_name = validator.check_text("state", &query.state.unwrap_or_default(), 0..=100);
    let label = query.neighbourhood.unwrap_or_default();
    let label = validator.check_text("neighbourhood", &label, 0..=60);
    validator.finish()?;

    let state_name = Some(state_name.as_str()).filter(|name| !name.is_empty());
    let Some(city) = Gazetteer::get().resolve_city(&city_name, state_name) else {
        return Ok(Json(HeadlineList::default()).into_response());
    };
    let key = ListKey {
        city,
        language: query.language,
    };
    (state.headline_cache)
        .get_response(&state.poller.catalog, key, label, state.clock.now())
        .await?
        .into_response(&headers)
}
