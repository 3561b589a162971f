//! Personal contacts. The device chooses their ids, so it can replay offline changes safely.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::validation::Validator;

const MAX_CONTACT_COUNT: i64 = 50;
const MAX_NAME_LENGTH: usize = 60;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_contacts))
        .routes(routes!(save_contact, delete_contact))
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum ContactType {
    Family,
    Police,
    Hospital,
    Fire,
    Ambulance,
}

#[derive(Serialize, ToSchema)]
struct PersonalContact {
    id: Uuid,
    #[serde(rename = "type")]
    contact_type: ContactType,
    name: String,
    phone: String,
}

#[derive(Deserialize, ToSchema)]
struct PersonalContactInput {
    #[serde(rename = "type")]
    contact_type: ContactType,
    /// 1 to 60 code points.
    name: String,
    /// 3 to 15 digits, as people type them.
    phone: String,
}

/// Lists the account's personal contacts.
#[utoipa::path(get, path = "/contacts", tag = "directory",
    responses((status = OK, description = "The contacts, by name", body = [PersonalContact])))]
async fn list_contacts(
    State(state): State<AppState>,
    account: CurrentAccount,
) -> ApiResult<Json<Vec<PersonalContact>>> {
    let contacts = sqlx::query_as!(
        PersonalContact,
        r#"SELECT id, contact_type AS "contact_type: _", name, phone
           FROM personal_contacts WHERE account_id = $1 ORDER BY name, id"#,
        account.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(contacts))
}

/// Creates or replaces a personal contact. An account has at most 50.
#[utoipa::path(put, path = "/contacts/{id}", tag = "directory", params(("id" = Uuid, Path)),
    request_body = PersonalContactInput,
    responses(
        (status = OK, description = "The stored contact", body = PersonalContact),
        (status = CONFLICT, description = "`contact_limit_reached`"),
    ))]
async fn save_contact(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
    Json(input): Json<PersonalContactInput>,
) -> ApiResult<Json<PersonalContact>> {
    let mut validator = Validator::default();
    let contact = PersonalContact {
        id,
        contact_type: input.contact_type,
        name: validator.check_text("name", &input.name, 1..=MAX_NAME_LENGTH),
        phone: validator.check_phone("phone", &input.phone),
    };
    validator.finish()?;
    upsert_contact(&state.pool, account.id, &contact).await?;
    Ok(Json(contact))
}

/// Deletes a personal contact. An unknown id succeeds too.
#[utoipa::path(delete, path = "/contacts/{id}", tag = "directory", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The contact does not exist any more")))]
async fn delete_contact(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM personal_contacts WHERE account_id = $1 AND id = $2",
        account.id,
        id,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn upsert_contact(
    pool: &PgPool,
    account_id: Uuid,
    contact: &PersonalContact,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    // The row lock serializes the account's writes, so that concurrent ones cannot pass the limit.
    sqlx::query!(
        "SELECT id FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::unauthorized)?;

    let result = sqlx::query!(
        "INSERT INTO personal_contacts (account_id, id, contact_type, name, phone)
         SELECT $1, $2, $3, $4, $5
         WHERE (SELECT count(*) FROM personal_contacts WHERE account_id = $1 AND id <> $2) < $6
         ON CONFLICT (account_id, id) DO UPDATE SET contact_type = $3, name = $4, phone = $5",
        account_id,
        contact.id,
        contact.contact_type as ContactType,
        contact.name,
        contact.phone,
        MAX_CONTACT_COUNT,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::conflict(
            ErrorCode::ContactLimitReached,
            format!("an account has at most {MAX_CONTACT_COUNT} personal contacts"),
        ));
    }
    Ok(transaction.commit().await?)
}
