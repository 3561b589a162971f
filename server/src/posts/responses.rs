//! The representations of a post: in a list, in full, and for its owner and moderators.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::{Category, PostKind};
use super::images::PostImage;
use super::records::PostRecord;
use super::status::PostStatus;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostSummary {
    pub id: Uuid,
    pub kind: PostKind,
    pub category: Category,
    pub title: String,
    pub business_id: Uuid,
    pub business_name: String,
    pub lat: f64,
    pub lon: f64,
    pub radius_km: i32,
    /// 00:00:00 IST of the first day.
    pub starts_at: DateTime<Utc>,
    /// 23:59:59 IST of the last day.
    pub ends_at: DateTime<Utc>,
    #[schema(required)]
    pub image: Option<PostImage>,
}

#[derive(Serialize, ToSchema)]
pub struct FullPost {
    #[serde(flatten)]
    summary: PostSummary,
    description: String,
    address: String,
    phone: String,
    status: PostStatus,
}

/// A post as its owner and moderators see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedPost {
    #[serde(flatten)]
    post: FullPost,
    /// The moderator's reason for rejecting or hiding the post.
    #[schema(required)]
    reject_reason: Option<String>,
    /// Reports hid the post, and no moderator has decided yet.
    is_auto_hidden: bool,
    /// Increases with every change that needs a review.
    revision: i32,
    views: i64,
    /// The open reports on this revision.
    report_count: i64,
    updated_at: DateTime<Utc>,
}

impl From<PostRecord> for FullPost {
    fn from(record: PostRecord) -> Self {
        let content = record.content;
        Self {
            summary: PostSummary {
                id: record.id,
                kind: content.kind,
                category: content.category,
                title: content.title,
                business_id: record.business_id,
                business_name: record.business_name,
                lat: record.point.lat,
                lon: record.point.lon,
                radius_km: content.radius_km,
                starts_at: content.starts_at,
                ends_at: content.ends_at,
                image: content.image_id.map(PostImage::new),
            },
            description: content.description,
            address: content.address,
            phone: record.phone,
            status: record.status,
        }
    }
}

impl From<PostRecord> for ManagedPost {
    fn from(record: PostRecord) -> Self {
        Self {
            reject_reason: record.status_reason.clone(),
            is_auto_hidden: record.is_auto_hidden,
            revision: record.revision,
            views: record.view_count,
            report_count: record.open_report_count,
            updated_at: record.updated_at,
            post: record.into(),
        }
    }
}
