//! Photo files in the object store.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow, bail};
use bytes::Bytes;
use object_store::aws::{AmazonS3Builder, AmazonS3ConfigKey};
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ClientConfigKey, ObjectStore, ObjectStoreExt, RetryConfig};
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

use super::models::PhotoSize;
use super::photo::{EncodedPhoto, convert_photo};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_CONCURRENT_CONVERSIONS: usize = 2;
const MAX_BUFFERED_UPLOAD_BYTES: usize = 256 * 1024 * 1024;
/// Together shorter than the app's request timeout, so that an outage reaches the user as its own error.
const RETRY_TIMEOUT: Duration = Duration::from_secs(5);
const ATTEMPT_TIMEOUT: &str = "8s";

pub struct PhotoStore {
    objects: Box<dyn ObjectStore>,
    conversion_permits: Arc<Semaphore>,
    buffer_permits: Semaphore,
}

impl PhotoStore {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            objects: open_object_store(&config.storage_url).context("STORAGE_URL cannot be used")?,
            conversion_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_CONVERSIONS)),
            buffer_permits: Semaphore::new(MAX_BUFFERED_UPLOAD_BYTES),
        })
    }

    /// Waits until `byte_count` more bytes of uploads may be held in memory.
    pub(super) async fn reserve_buffer(&self, byte_count: u32) -> ApiResult<SemaphorePermit<'_>> {
        self.buffer_permits.acquire_many(byte_count).await.map_err(ApiError::internal_error)
    }

    pub(super) async fn convert_upload(&self, upload: Bytes) -> ApiResult<EncodedPhoto> {
        // The task owns the permit, because it outlives a cancelled request.
        let permit =
            self.conversion_permits.clone().acquire_owned().await.map_err(ApiError::internal_error)?;
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            convert_photo(&upload)
        })
        .await
        .map_err(ApiError::internal_error)?
    }

    pub(super) async fn write_photo(&self, tenant_id: Uuid, id: Uuid, photo: EncodedPhoto) -> ApiResult<()> {
        for (size, jpeg) in [(PhotoSize::Full, photo.full), (PhotoSize::Thumbnail, photo.thumbnail)] {
            self.objects.put(&build_path(tenant_id, id, size), jpeg.into()).await?;
        }
        Ok(())
    }

    pub(super) async fn read_photo(&self, tenant_id: Uuid, id: Uuid, size: PhotoSize) -> ApiResult<Bytes> {
        Ok(self.objects.get(&build_path(tenant_id, id, size)).await?.bytes().await?)
    }

    pub(super) async fn delete_photo(&self, tenant_id: Uuid, id: Uuid) -> ApiResult<()> {
        for size in [PhotoSize::Full, PhotoSize::Thumbnail] {
            match self.objects.delete(&build_path(tenant_id, id, size)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error.into()),
            }
        }
        Ok(())
    }
}

fn open_object_store(url: &Url) -> anyhow::Result<Box<dyn ObjectStore>> {
    match url.scheme() {
        "file" => {
            let directory =
                url.to_file_path().map_err(|()| anyhow!("{url} is not an absolute file:/// path"))?;
            std::fs::create_dir_all(&directory)?;
            Ok(Box::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)))
        }
        "s3" => {
            let retry =
                RetryConfig { retry_timeout: RETRY_TIMEOUT, max_retries: 3, ..RetryConfig::default() };
            let bucket = AmazonS3Builder::from_env()
                .with_url(url.as_str())
                .with_retry(retry)
                .with_config(AmazonS3ConfigKey::Client(ClientConfigKey::Timeout), ATTEMPT_TIMEOUT)
                .build()?;
            Ok(Box::new(PrefixStore::new(bucket, Path::from_url_path(url.path())?)))
        }
        scheme => bail!("the scheme is {scheme}; file and s3 are supported"),
    }
}

fn build_path(tenant_id: Uuid, id: Uuid, size: PhotoSize) -> Path {
    match size {
        PhotoSize::Full => format!("{tenant_id}/{id}.jpg").into(),
        PhotoSize::Thumbnail => format!("{tenant_id}/{id}.thumbnail.jpg").into(),
    }
}

impl From<object_store::Error> for ApiError {
    fn from(error: object_store::Error) -> Self {
        tracing::error!(%error, "object store failure");
        Self::new(
            ErrorCode::StorageUnavailable,
            "Photo storage is full or unavailable. Try again later.",
            "the object store failed; see the server log",
        )
    }
}
