//! Post images. An owner uploads one first and then names its id in a post.

mod encoding;
mod ownership;
mod routes;
mod store;

pub use self::ownership::{
    check_image_available, discard_image, remove_abandoned_images, remove_account_images,
};
pub use self::routes::{PostImage, build_router};
pub use self::store::{ImageConfig, ImageStore};
