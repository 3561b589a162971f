//! Direct queries on the test database.

use sqlx::{AssertSqlSafe, PgPool};

/// `source` is the part of the query after `FROM`.
pub async fn count_rows(pool: &PgPool, source: &str) -> i64 {
    let query = AssertSqlSafe(format!("SELECT count(*) FROM {source}"));
    sqlx::query_scalar(query).fetch_one(pool).await.unwrap()
}
