//! The route that serves an area's headlines.

use axum::extract::{FromRequestParts, Request, State};
use axum::http::request::Parts;
use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::cache::Snapshot;
use super::city_list::ListKey;
use super::response::HeadlineList;
use crate::accounts::CurrentAccount;
use crate::error::ApiResult;
use crate::extract::Query;
use crate::http::CompressedJson;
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
    request: Request,
) -> ApiResult<Response> {
    let (mut parts, _) = request.into_parts();
    let cache = &state.headline_cache;
    let snapshot = cache.take_snapshot(state.clock.now()).await?;
    let body = match cache.find_response(get_query_string(&parts), snapshot) {
        Some(body) => body,
        // Boxed, so that the common path does not carry this large future.
        None => Box::pin(build_body(&state, &mut parts, snapshot)).await?,
    };
    body.into_response(&parts.headers)
}

fn get_query_string(parts: &Parts) -> &str {
    parts.uri.query().unwrap_or_default()
}

async fn build_body(
    state: &AppState,
    parts: &mut Parts,
    snapshot: Snapshot,
) -> ApiResult<CompressedJson> {
    let Query(query) = Query::<HeadlineQuery>::from_request_parts(parts, state).await?;
    let mut validator = Validator::default();
    let city_name = validator.check_text("city", &query.city, 1..=100);
    let state_name = validator.check_text("state", &query.state.unwrap_or_default(), 0..=100);
    let label = query.neighbourhood.unwrap_or_default();
    let label = validator.check_text("neighbourhood", &label, 0..=60);
    validator.finish()?;

    let state_name = Some(state_name.as_str()).filter(|name| !name.is_empty());
    let Some(city) = Gazetteer::get().resolve_city(&city_name, state_name) else {
        return CompressedJson::new(&HeadlineList::default());
    };
    let key = ListKey {
        city,
        language: query.language,
    };
    let catalog = &state.poller.catalog;
    (state.headline_cache)
        .refresh_response(get_query_string(parts), catalog, key, &label, snapshot)
        .await
}
