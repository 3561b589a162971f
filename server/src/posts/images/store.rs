//! Keeps both sizes of each image in an object store.

use anyhow::Context;
use bytes::Bytes;
use clap::Args;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ObjectStore, ObjectStoreExt};
use url::Url;
use uuid::Uuid;

use super::encoding::EncodedImage;

#[derive(Debug, Clone, Args)]
pub struct ImageConfig {
    /// Where post images are stored: a directory, a file:// URL, or s3://bucket/prefix with the AWS_* variables.
    #[arg(long, env, default_value = ".local/images", value_parser = parse_store_url)]
    pub image_store_url: Url,
}

fn parse_store_url(text: &str) -> Result<Url, String> {
    if text.contains("://") {
        return Url::parse(text).map_err(|error| error.to_string());
    }
    let directory = std::path::absolute(text).map_err(|error| error.to_string())?;
    Url::from_directory_path(directory)
        .map_err(|()| "expected a URL or a directory path".to_owned())
}

#[derive(Clone, Copy)]
pub enum ImageSize {
    Full,
    Thumbnail,
}

pub struct ImageStore(PrefixStore<Box<dyn ObjectStore>>);

impl ImageStore {
    pub fn new(config: &ImageConfig) -> anyhow::Result<Self> {
        let options = std::env::vars().filter(|(name, _)| name.starts_with("AWS_"));
        let (store, prefix) = object_store::parse_url_opts(&config.image_store_url, options)
            .context("IMAGE_STORE_URL is not a supported object store")?;
        Ok(Self(PrefixStore::new(store, prefix)))
    }

    pub(super) async fn write_image(
        &self,
        id: Uuid,
        image: EncodedImage,
    ) -> object_store::Result<()> {
        self.0
            .put(&build_path(id, ImageSize::Full), image.full.into())
            .await?;
        self.0
            .put(
                &build_path(id, ImageSize::Thumbnail),
                image.thumbnail.into(),
            )
            .await?;
        Ok(())
    }

    pub(super) async fn read_image(
        &self,
        id: Uuid,
        size: ImageSize,
    ) -> object_store::Result<Bytes> {
        self.0.get(&build_path(id, size)).await?.bytes().await
    }

    /// Succeeds if the image is already absent.
    pub(super) async fn delete_image(&self, id: Uuid) -> object_store::Result<()> {
        for size in [ImageSize::Full, ImageSize::Thumbnail] {
            match self.0.delete(&build_path(id, size)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error),
            }
        }
        Ok(())
    }
}

fn build_path(id: Uuid, size: ImageSize) -> Path {
    match size {
        ImageSize::Full => format!("{id}.jpg").into(),
        ImageSize::Thumbnail => format!("{id}-thumbnail.jpg").into(),
    }
}
