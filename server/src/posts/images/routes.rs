//! Routes for uploading and reading images.

use axum::extract::{DefaultBodyLimit, FromRequest, Request, State};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use serde::Serialize;
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::encoding::{EncodedImage, EncodingError, encode_image};
use super::store::ImageSize;
use crate::accounts::{CurrentAccount, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::posts::businesses::{build_missing_business_error, lock_business};
use crate::state::AppState;

const MAX_UPLOAD_BYTES: usize = 8 * 1024 * 1024;
const MAX_UNATTACHED_IMAGES: i64 = 20;

/// Bounds memory: a decoded 25-megapixel image takes 75 to 200 MB.
static ENCODING_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_image))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BYTES))
        .routes(routes!(get_image))
        .routes(routes!(get_image_thumbnail))
}

/// The URLs are relative to the API's address and need the bearer token.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostImage {
    id: Uuid,
    /// At most 1280 pixels on the longer edge.
    url: String,
    /// At most 400 pixels on the longer edge.
    thumbnail_url: String,
}

impl PostImage {
    pub fn new(id: Uuid) -> Self {
        Self {
            id,
            url: format!("/images/{id}"),
            thumbnail_url: format!("/images/{id}/thumbnail"),
        }
    }
}

/// The bytes of an image file. The format is detected from the content.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct ImageUpload(Bytes);

impl FromRequest<AppState> for ImageUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        match Bytes::from_request(request, state).await {
            Ok(bytes) => Ok(Self(bytes)),
            Err(rejection) if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE => Err(
                build_too_large_error(format!("the image exceeds {MAX_UPLOAD_BYTES} bytes")),
            ),
            Err(rejection) => Err(rejection.into()),
        }
    }
}

/// Stores a JPEG, PNG or WebP image without its metadata. It is removed unless a post uses it within a day.
#[utoipa::path(post, path = "/images", tag = "posts",
    request_body(content((ImageUpload = "image/jpeg"), (ImageUpload = "image/png"), (ImageUpload = "image/webp"))),
    responses(
        (status = CREATED, description = "The stored image", body = PostImage),
        (status = FORBIDDEN, description = "The caller has no business profile"),
        (status = PAYLOAD_TOO_LARGE, description = "The image exceeds 8 MiB or 25 megapixels"),
        (status = UNSUPPORTED_MEDIA_TYPE, description = "The body is not a valid image"),
    ))]
async fn upload_image(
    State(state): State<AppState>,
    account: CurrentAccount,
    ImageUpload(upload): ImageUpload,
) -> ApiResult<(StatusCode, Json<PostImage>)> {
    let image = encode_upload(upload).await?;
    let id = insert_image(&state, account.id).await?;
    state
        .images
        .write_image(id, image)
        .await
        .map_err(ApiError::unavailable)?;
    Ok((StatusCode::CREATED, Json(PostImage::new(id))))
}

/// Returns the image of a live post, or any image to its owner and to moderators.
#[utoipa::path(get, path = "/images/{id}", tag = "posts", params(("id" = Uuid, Path)),
    responses((status = OK, description = "The image", content_type = "image/jpeg")))]
async fn get_image(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    send_image(&state, account, id, ImageSize::Full).await
}

/// Returns the thumbnail of an image that `get_image` would return.
#[utoipa::path(get, path = "/images/{id}/thumbnail", tag = "posts", params(("id" = Uuid, Path)),
    responses((status = OK, description = "The thumbnail", content_type = "image/jpeg")))]
async fn get_image_thumbnail(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    send_image(&state, account, id, ImageSize::Thumbnail).await
}

fn build_too_large_error(detail: String) -> ApiError {
    ApiError::new(
        StatusCode::PAYLOAD_TOO_LARGE,
        ErrorCode::ImageTooLarge,
        detail,
    )
}

async fn encode_upload(upload: Bytes) -> ApiResult<EncodedImage> {
    let permit = ENCODING_PERMITS
        .acquire()
        .await
        .map_err(ApiError::internal)?;
    let result = tokio::task::spawn_blocking(move || {
        // The task outlives a cancelled request, so it owns the permit.
        let _permit = permit;
        encode_image(&upload)
    })
    .await
    .map_err(ApiError::internal)?;
    result.map_err(|error| match error {
        EncodingError::TooManyPixels { .. } => build_too_large_error(error.to_string()),
        EncodingError::InvalidImage(_) | EncodingError::TruncatedJpeg => ApiError::new(
            StatusCode::UNSUPPORTED_MEDIA_TYPE,
            ErrorCode::InvalidImage,
            error.to_string(),
        ),
    })
}

async fn insert_image(state: &AppState, owner_id: Uuid) -> ApiResult<Uuid> {
    let mut transaction = state.pool.begin().await?;
    lock_business(&mut transaction, owner_id)
        .await?
        .ok_or_else(build_missing_business_error)?;
    let id = sqlx::query_scalar!(
        "INSERT INTO post_images (owner_id, created_at) SELECT $1, $2
        WHERE $3 > (
            SELECT count(*) FROM post_images i
            WHERE owner_id = $1 AND NOT EXISTS (SELECT FROM posts WHERE image_id = i.id)
        )
        RETURNING id",
        owner_id,
        state.clock.now(),
        MAX_UNATTACHED_IMAGES,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        let detail = format!("the account has {MAX_UNATTACHED_IMAGES} images that no post uses");
        ApiError::new(
            StatusCode::TOO_MANY_REQUESTS,
            ErrorCode::ImageLimitReached,
            detail,
        )
    })?;
    transaction.commit().await?;
    Ok(id)
}

async fn send_image(
    state: &AppState,
    account: CurrentAccount,
    id: Uuid,
    size: ImageSize,
) -> ApiResult<Response> {
    sqlx::query!(
        "SELECT i.id FROM post_images i LEFT JOIN posts p ON p.image_id = i.id
        WHERE i.id = $1 AND (i.owner_id = $2 OR ($3 AND p.id IS NOT NULL) OR (p.status = 'live' AND p.ends_at > $4))",
        id,
        account.id,
        account.role == Role::Moderator,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("image"))?;

    let jpeg = state
        .images
        .read_image(id, size)
        .await
        .map_err(|error| match error {
            object_store::Error::NotFound { .. } => ApiError::not_found("image"),
            _ => ApiError::unavailable(error),
        })?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::CACHE_CONTROL, "private, max-age=86400"),
        (header::VARY, "authorization"),
    ];
    Ok((headers, jpeg).into_response())
}
