//! Routes for the caller's business profile. An account has at most one.

use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::content::Category;
use super::records::load_posts;
use super::responses::ManagedPost;
use super::status::{PostAction, PostStatus};
use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};
use crate::extract::Json;
use crate::geo::Point;
use crate::state::AppState;
use crate::validation::Validator;

const NAME_LENGTH: RangeInclusive<usize> = 2..=60;
const LOCATION_LABEL_LENGTH: RangeInclusive<usize> = 1..=160;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_my_business, save_business))
        .routes(routes!(accept_posting_rules))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BusinessInput {
    #[schema(min_length = 2, max_length = 60)]
    name: String,
    category: Category,
    phone: String,
    /// The name of the place at `lat` and `lon`.
    #[schema(min_length = 1, max_length = 160)]
    location_label: String,
    /// Public. The point must be in India.
    lat: f64,
    lon: f64,
}

impl BusinessInput {
    fn validate(mut self) -> ApiResult<Self> {
        let mut validator = Validator::default();
        self.name = validator.check_text("name", &self.name, NAME_LENGTH);
        self.phone = validator.check_phone("phone", &self.phone);
        self.location_label =
            validator.check_text("locationLabel", &self.location_label, LOCATION_LABEL_LENGTH);
        if !(Point {
            lat: self.lat,
            lon: self.lon,
        })
        .is_in_india_bounds()
        {
            validator.add_error("lat", FieldErrorCode::OutOfRange);
        }
        validator.finish()?;
        Ok(self)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Business {
    pub id: Uuid,
    name: String,
    category: Category,
    phone: String,
    location_label: String,
    pub lat: f64,
    pub lon: f64,
    pub has_accepted_rules: bool,
    created_at: DateTime<Utc>,
}

impl Business {
    /// Whether a moderator must review the posts again after the change from `previous`.
    fn needs_review(&self, previous: &Self) -> bool {
        self.name != previous.name
            || self.phone != previous.phone
            || (self.lat, self.lon) != (previous.lat, previous.lon)
    }
}

#[derive(Serialize, ToSchema)]
struct MyBusiness {
    #[schema(required)]
    business: Option<Business>,
    /// Newest first.
    posts: Vec<ManagedPost>,
}

/// Returns the caller's business profile and all of its posts.
#[utoipa::path(get, path = "/business", tag = "posts",
    responses((status = OK, description = "The profile, or null, and its posts", body = MyBusiness)))]
async fn get_my_business(
    State(state): State<AppState>,
    account: CurrentAccount,
) -> ApiResult<Json<MyBusiness>> {
    let business = find_business(&state.pool, account.id).await?;
    let post_ids = sqlx::query_scalar!(
        "SELECT id FROM posts WHERE business_id = $1 ORDER BY created_at DESC, id",
        business.as_ref().map(|business| business.id),
    )
    .fetch_all(&state.pool)
    .await?;
    let posts = load_posts(&state.pool, &post_ids, state.clock.now()).await?;
    Ok(Json(MyBusiness {
        business,
        posts: posts.into_iter().map(ManagedPost::from).collect(),
    }))
}

/// Creates or replaces the caller's business profile. A new name, phone or location returns its
/// live and paused posts to review.
#[utoipa::path(put, path = "/business", tag = "posts", request_body = BusinessInput,
    responses((status = OK, description = "The saved profile", body = Business)))]
async fn save_business(
    State(state): State<AppState>,
    account: CurrentAccount,
    Json(input): Json<BusinessInput>,
) -> ApiResult<Json<Business>> {
    let input = input.validate()?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let previous = lock_business(&mut transaction, account.id).await?;
    let business = sqlx::query_as!(
        Business,
        r#"INSERT INTO businesses (owner_id, name, category, phone, location_label, lat, lon, created_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
        ON CONFLICT (owner_id) DO UPDATE
            SET name = $2, category = $3, phone = $4, location_label = $5, lat = $6, lon = $7
        RETURNING id, name, category AS "category: Category", phone, location_label, lat, lon,
            rules_accepted_at IS NOT NULL AS "has_accepted_rules!", created_at"#,
        account.id,
        input.name,
        input.category as Category,
        input.phone,
        input.location_label,
        input.lat,
        input.lon,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if previous.is_some_and(|previous| business.needs_review(&previous)) {
        apply_change_to_posts(&mut transaction, &business, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(business))
}

/// Records that the caller accepted the posting rules, which the first post requires.
#[utoipa::path(put, path = "/business/rules-acceptance", tag = "posts",
    responses(
        (status = NO_CONTENT, description = "The rules are accepted"),
        (status = FORBIDDEN, description = "The caller has no business profile"),
    ))]
async fn accept_posting_rules(
    State(state): State<AppState>,
    account: CurrentAccount,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE businesses SET rules_accepted_at = coalesce(rules_accepted_at, $2) WHERE owner_id = $1 RETURNING id",
        account.id,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_missing_business_error)?;
    Ok(StatusCode::NO_CONTENT)
}

pub fn build_missing_business_error() -> ApiError {
    ApiError::new(
        StatusCode::FORBIDDEN,
        ErrorCode::BusinessRequired,
        "the account has no business profile",
    )
}

/// Locks the business of `owner_id` until `transaction` ends. Take this lock before any post's.
pub async fn lock_business(
    transaction: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Option<Business>> {
    sqlx::query!(
        "SELECT FROM businesses WHERE owner_id = $1 FOR NO KEY UPDATE",
        owner_id
    )
    .execute(&mut *transaction)
    .await?;
    find_business(transaction, owner_id).await
}

async fn find_business(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Option<Business>> {
    sqlx::query_as!(
        Business,
        r#"SELECT id, name, category AS "category: Category", phone, location_label, lat, lon,
            rules_accepted_at IS NOT NULL AS "has_accepted_rules!", created_at
        FROM businesses WHERE owner_id = $1"#,
        owner_id,
    )
    .fetch_optional(executor)
    .await
}

/// Every post gets a new revision, so that a moderator cannot restore a hidden one under a name,
/// phone or location that the queue did not show.
async fn apply_change_to_posts(
    transaction: &mut PgConnection,
    business: &Business,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE posts SET lat = $2, lon = $3, revision = revision + 1 WHERE business_id = $1",
        business.id,
        business.lat,
        business.lon
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE posts SET status = 'pending', updated_at = $2
        WHERE business_id = $1 AND ends_at > $2 AND status = ANY($3)",
        business.id,
        now,
        PostStatus::list_allowing(PostAction::ChangeBusiness) as Vec<PostStatus>,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
