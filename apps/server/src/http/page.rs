//! Lists and their keyset pagination.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: u32 = 100;
const MAX_PAGE_SIZE: u32 = 1000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The previous page's `nextCursor`.
    cursor: Option<String>,
    /// Items per page; 100 by default.
    #[param(minimum = 1, maximum = 1000)]
    limit: Option<u32>,
}

impl PageQuery {
    /// The sort key of the previous page's last item.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else { return Ok(None) };
        let key =
            BASE64_URL_SAFE_NO_PAD.decode(cursor).ok().and_then(|json| serde_json::from_slice(&json).ok());
        key.map(Some).ok_or_else(|| {
            ApiError::invalid_field(
                "cursor",
                "Refresh the list and try again.",
                "cursor is not a nextCursor of this list",
            )
        })
    }

    /// The SQL `LIMIT`: one row more than the page holds, to learn whether another page follows.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    /// Builds a page from up to [`Self::get_row_limit`] rows that are ordered by `get_key`.
    pub fn build_page<T, Key: Serialize>(&self, mut rows: Vec<T>, get_key: impl Fn(&T) -> Key) -> Page<T> {
        let page_size = self.get_page_size() as usize;
        let next_cursor = (rows.len() > page_size).then(|| {
            let key =
                serde_json::to_vec(&get_key(&rows[page_size - 1])).expect("sort keys serialize to JSON");
            BASE64_URL_SAFE_NO_PAD.encode(key)
        });
        rows.truncate(page_size);
        Page { items: rows, next_cursor }
    }

    /// Pages a list that is computed whole. The cursor is the index of the previous page's last row.
    pub fn slice_page<T>(&self, rows: Vec<T>) -> ApiResult<Page<T>> {
        let start_index = self.decode_cursor::<usize>()?.map_or(0, |index| index.saturating_add(1));
        let indexed_rows = rows.into_iter().enumerate().skip(start_index).collect();
        let page = self.build_page(indexed_rows, |(index, _)| *index);
        Ok(Page {
            items: page.items.into_iter().map(|(_, row)| row).collect(),
            next_cursor: page.next_cursor,
        })
    }

    fn get_page_size(&self) -> u32 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE).clamp(1, MAX_PAGE_SIZE)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

/// A complete list, as one page.
impl<T> From<Vec<T>> for Page<T> {
    fn from(items: Vec<T>) -> Self {
        Self { items, next_cursor: None }
    }
}
