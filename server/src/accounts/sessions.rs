//! Session tokens: random, stored hashed, revocable, with a sliding expiry.

use std::sync::atomic::{AtomicU64, Ordering};

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{DateTime, TimeDelta, Utc};
use foldhash::fast::RandomState;
use moka::policy::EvictionPolicy;
use moka::sync::Cache;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

use super::{CurrentAccount, Role};
use crate::state::AppState;

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
/// The expiry moves at most once per interval, so that reads rarely cause a write.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);
/// The longest time for which a replica accepts a token that another replica revoked.
const CACHE_LIFETIME: TimeDelta = TimeDelta::seconds(5);
const CACHE_CAPACITY: u64 = 50_000;

/// Identifies a session. As an extractor it does not authenticate: use it beside `CurrentAccount`.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct TokenHash([u8; 32]);

impl TokenHash {
    pub fn new(token: &str) -> Self {
        Self(Sha256::digest(token).into())
    }

    pub fn as_bytes(&self) -> &[u8] {
        &self.0
    }
}

#[derive(Clone, Copy)]
struct CachedSession {
    account: CurrentAccount,
    loaded_at: DateTime<Utc>,
    generation: u64,
}

pub struct SessionStore {
    pool: PgPool,
    cache: Cache<TokenHash, CachedSession, RandomState>,
    /// Incremented by each revocation. An entry of an older generation is ignored, which also
    /// covers a load that read the session before the revocation and cached it afterwards.
    generation: AtomicU64,
}

impl SessionStore {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            cache: Cache::builder()
                .max_capacity(CACHE_CAPACITY)
                // The default policy would prefer an outdated entry for having had more hits.
                .eviction_policy(EvictionPolicy::lru())
                .build_with_hasher(RandomState::default()),
            generation: AtomicU64::new(0),
        }
    }

    /// Returns the new session's token.
    pub async fn create_session(
        &self,
        account_id: Uuid,
        now: DateTime<Utc>,
    ) -> sqlx::Result<String> {
        let token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
        let token_hash = TokenHash::new(&token);
        sqlx::query!(
            "INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)",
            token_hash.as_bytes(),
            account_id,
            now + SESSION_LIFETIME,
        )
        .execute(&self.pool)
        .await?;
        Ok(token)
    }

    pub async fn find_account(
        &self,
        token_hash: TokenHash,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Option<CurrentAccount>> {
        let generation = self.generation.load(Ordering::Acquire);
        if let Some(session) = self.cache.get(&token_hash)
            && session.generation == generation
            && (session.loaded_at..session.loaded_at + CACHE_LIFETIME).contains(&now)
        {
            return Ok(Some(session.account));
        }

        // Boxed, so that the query's large future is not part of every handler's future.
        let account = Box::pin(self.load_and_renew_session(token_hash, now)).await?;
        if let Some(account) = account {
            self.cache.insert(
                token_hash,
                CachedSession {
                    account,
                    loaded_at: now,
                    generation,
                },
            );
        }
        Ok(account)
    }

    pub async fn revoke_session(&self, token_hash: TokenHash) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM sessions WHERE token_hash = $1",
            token_hash.as_bytes()
        )
        .execute(&self.pool)
        .await?;
        self.invalidate_cache();
        Ok(())
    }

    /// Call after committing a change that ends sessions.
    pub fn invalidate_cache(&self) {
        self.generation.fetch_add(1, Ordering::Release);
    }

    async fn load_and_renew_session(
        &self,
        token_hash: TokenHash,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Option<CurrentAccount>> {
        let session = sqlx::query!(
            r#"SELECT accounts.id, accounts.role AS "role: Role", sessions.expires_at
            FROM sessions JOIN accounts ON accounts.id = sessions.account_id
            WHERE token_hash = $1 AND expires_at > $2 AND deletion_requested_at IS NULL"#,
            token_hash.as_bytes(),
            now,
        )
        .fetch_optional(&self.pool)
        .await?;
        let Some(session) = session else {
            return Ok(None);
        };

        let renewed_expiry = now + SESSION_LIFETIME;
        if renewed_expiry - session.expires_at >= RENEWAL_INTERVAL {
            sqlx::query!(
                "UPDATE sessions SET expires_at = $2 WHERE token_hash = $1",
                token_hash.as_bytes(),
                renewed_expiry
            )
            .execute(&self.pool)
            .await?;
        }
        Ok(Some(CurrentAccount {
            id: session.id,
            role: session.role,
        }))
    }
}

/// Job: deletes the sessions that can no longer be used.
pub async fn delete_expired_sessions(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE expires_at <= $1",
        state.clock.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
