//! Limits per brief day, kept in PostgreSQL so that they hold over all replicas.

use axum::http::StatusCode;
use chrono::NaiveDate;
use sqlx::PgPool;
use uuid::Uuid;

use super::error::GenerationError;
use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_REGENERATION_COUNT: i32 = 3;
const MAX_GENERATION_COUNT: i32 = 30;

/// One account's quota for one brief day.
#[derive(Clone, Copy)]
pub struct Quota {
    pub account_id: Uuid,
    pub day: NaiveDate,
}

impl Quota {
    pub async fn load_regeneration_count(self, pool: &PgPool) -> sqlx::Result<i32> {
        let count = sqlx::query_scalar!(
            "SELECT regeneration_count FROM brief_quotas WHERE account_id = $1 AND day = $2",
            self.account_id,
            self.day,
        )
        .fetch_optional(pool)
        .await?;
        Ok(count.unwrap_or(0))
    }

    /// Uses one generation, and one regeneration if `regeneration_index` is above 0.
    /// Returns the new regeneration count, or fails with 429.
    pub async fn reserve(self, pool: &PgPool, regeneration_index: u8) -> ApiResult<i32> {
        let mut transaction = pool.begin().await?;
        let counts = sqlx::query!(
            "INSERT INTO brief_quotas AS quota (account_id, day, generation_count, regeneration_count)
            VALUES ($1, $2, 1, $3)
            ON CONFLICT (account_id, day) DO UPDATE
            SET generation_count = quota.generation_count + 1,
                regeneration_count = quota.regeneration_count + $3
            RETURNING generation_count, regeneration_count",
            self.account_id,
            self.day,
            i32::from(regeneration_index > 0),
        )
        .fetch_one(&mut *transaction)
        .await?;

        if counts.regeneration_count.max(regeneration_index.into()) > MAX_REGENERATION_COUNT {
            return Err(ApiError::new(
                StatusCode::TOO_MANY_REQUESTS,
                ErrorCode::RegenerationLimitReached,
                format!("an account has {MAX_REGENERATION_COUNT} regenerations per brief day"),
            ));
        }
        if counts.generation_count > MAX_GENERATION_COUNT {
            return Err(ApiError::new(
                StatusCode::TOO_MANY_REQUESTS,
                ErrorCode::BriefLimitReached,
                format!("an account has {MAX_GENERATION_COUNT} generations per brief day"),
            ));
        }
        transaction.commit().await?;
        Ok(counts.regeneration_count)
    }

    /// Undoes [`Quota::reserve`] after `error`. A billed failure still counts as a generation,
    /// so that one account cannot exhaust the daily call limit with prompts that fail.
    pub async fn refund(
        self,
        pool: &PgPool,
        regeneration_index: u8,
        error: &GenerationError,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE brief_quotas
            SET generation_count = generation_count - $3, regeneration_count = regeneration_count - $4
            WHERE account_id = $1 AND day = $2",
            self.account_id,
            self.day,
            i32::from(!error.is_billed()),
            i32::from(regeneration_index > 0),
        )
        .execute(pool)
        .await?;
        Ok(())
    }
}

/// Counts one Gemini call of `day`, and fails when that exceeds `limit`.
pub async fn reserve_gemini_call(
    pool: &PgPool,
    day: NaiveDate,
    limit: u32,
) -> Result<(), GenerationError> {
    sqlx::query_scalar!(
        "INSERT INTO gemini_usage (day, call_count) SELECT $1, 1 WHERE $2::bigint > 0
        ON CONFLICT (day) DO UPDATE SET call_count = gemini_usage.call_count + 1
        WHERE gemini_usage.call_count < $2
        RETURNING call_count",
        day,
        i64::from(limit),
    )
    .fetch_optional(pool)
    .await?
    .map(drop)
    .ok_or(GenerationError::CallLimitReached)
}
