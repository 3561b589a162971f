//! The state machine of a post.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "post_status", rename_all = "lowercase")]
pub enum PostStatus {
    Pending,
    Live,
    Paused,
    Rejected,
    Hidden,
    Expired,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PostAction {
    Approve,
    Reject,
    /// A moderator hides a live or paused post, or confirms an automatic hiding.
    Hide,
    /// The number of open reports reaches the threshold.
    AutoHide,
    Restore,
    /// A moderator closes the reports on a live or paused post.
    Dismiss,
    Pause,
    Resume,
    Edit,
    /// The business's name, phone or location changes.
    ChangeBusiness,
    Expire,
}

impl PostStatus {
    /// Returns the status after `action`, or `None` if this status does not allow it.
    pub fn apply_action(self, action: PostAction) -> Option<Self> {
        use PostAction::*;
        use PostStatus::*;

        match (self, action) {
            (Pending, Approve) | (Hidden, Restore) | (Live, Dismiss) | (Paused, Resume) => {
                Some(Live)
            }
            (Pending, Reject) => Some(Rejected),
            (Live | Paused | Hidden, Hide) | (Live, AutoHide) => Some(Hidden),
            (Live, Pause) | (Paused, Dismiss) => Some(Paused),
            (_, Edit) | (Pending | Live | Paused, ChangeBusiness) => Some(Pending),
            (Pending | Live | Paused, Expire) => Some(Expired),
            _ => None,
        }
    }

    /// Returns the status at `now`, so that no read depends on the expiry job having run.
    pub fn apply_expiry(self, ends_at: DateTime<Utc>, now: DateTime<Utc>) -> Self {
        if ends_at > now {
            return self;
        }
        self.apply_action(PostAction::Expire).unwrap_or(self)
    }

    /// Returns the statuses that allow `action`, for statements that update many posts.
    pub fn list_allowing(action: PostAction) -> Vec<Self> {
        use PostStatus::*;

        [Pending, Live, Paused, Rejected, Hidden, Expired]
            .into_iter()
            .filter(|status| status.apply_action(action).is_some())
            .collect()
    }
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;

    use super::PostAction::*;
    use super::PostStatus::*;
    use super::*;

    const ACTIONS: [PostAction; 11] = [
        Approve,
        Reject,
        Hide,
        AutoHide,
        Restore,
        Dismiss,
        Pause,
        Resume,
        Edit,
        ChangeBusiness,
        Expire,
    ];

    /// Applies every action to `status`. An action that `expected` omits must be refused.
    fn assert_transitions(status: PostStatus, expected: &[(PostAction, PostStatus)]) {
        let actual: Vec<_> = ACTIONS
            .into_iter()
            .filter_map(|action| Some((action, status.apply_action(action)?)))
            .collect();
        assert_eq!(actual, expected);
    }

    #[test]
    fn pending_post_transitions() {
        assert_transitions(
            Pending,
            &[
                (Approve, Live),
                (Reject, Rejected),
                (Edit, Pending),
                (ChangeBusiness, Pending),
                (Expire, Expired),
            ],
        );
    }

    #[test]
    fn live_post_transitions() {
        assert_transitions(
            Live,
            &[
                (Hide, Hidden),
                (AutoHide, Hidden),
                (Dismiss, Live),
                (Pause, Paused),
                (Edit, Pending),
                (ChangeBusiness, Pending),
                (Expire, Expired),
            ],
        );
    }

    #[test]
    fn paused_post_transitions() {
        assert_transitions(
            Paused,
            &[
                (Hide, Hidden),
                (Dismiss, Paused),
                (Resume, Live),
                (Edit, Pending),
                (ChangeBusiness, Pending),
                (Expire, Expired),
            ],
        );
    }

    #[test]
    fn rejected_post_transitions() {
        assert_transitions(Rejected, &[(Edit, Pending)]);
    }

    #[test]
    fn hidden_post_transitions() {
        assert_transitions(Hidden, &[(Hide, Hidden), (Restore, Live), (Edit, Pending)]);
    }

    #[test]
    fn expired_post_transitions() {
        assert_transitions(Expired, &[(Edit, Pending)]);
    }

    #[test]
    fn post_expires_exactly_at_its_end() {
        let ends_at = DateTime::UNIX_EPOCH;
        assert_eq!(
            Live.apply_expiry(ends_at, ends_at - TimeDelta::seconds(1)),
            Live
        );
        assert_eq!(Live.apply_expiry(ends_at, ends_at), Expired);
    }

    #[test]
    fn hidden_post_keeps_its_status_after_its_end() {
        let ends_at = DateTime::UNIX_EPOCH;
        assert_eq!(
            Hidden.apply_expiry(ends_at, ends_at + TimeDelta::days(1)),
            Hidden
        );
    }
}
