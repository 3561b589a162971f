//! Who runs this deployment.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::config::parse_non_blank;
use crate::extract::Json;
use crate::rate_limit::AnonymousClient;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_operator))
}

#[derive(Debug, Clone, clap::Args, Serialize, ToSchema)]
pub struct Operator {
    /// The name of the person or company that runs the service.
    #[arg(long = "operator-name", env = "OPERATOR_NAME", value_parser = parse_non_blank)]
    #[schema(required)]
    pub name: Option<String>,

    /// The email address for questions, privacy requests and grievances.
    #[arg(long = "operator-email", env = "OPERATOR_EMAIL", value_parser = parse_email_address)]
    #[schema(required)]
    pub email: Option<String>,
}

fn parse_email_address(text: &str) -> Result<String, String> {
    let address = text.trim();
    match address.split_once('@') {
        Some((user, domain))
            if !user.is_empty()
                && domain.contains('.')
                && !address.contains(char::is_whitespace) =>
        {
            Ok(address.to_owned())
        }
        _ => Err("expected an email address".to_owned()),
    }
}

/// Returns the operator's public contact details.
#[utoipa::path(get, path = "/operator", tag = "operations", security(()),
    responses((status = OK, description = "The operator", body = Operator)))]
async fn get_operator(State(state): State<AppState>, _: AnonymousClient) -> Json<Operator> {
    Json(state.config.operator.clone())
}
