//! The network address that a request came from, seen through trusted reverse proxies.

use std::net::{IpAddr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(Clone, Copy)]
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal_error)?;
        Ok(Self(find_client_address(peer.ip(), &parts.headers, &state.throttle.trusted_proxies)))
    }
}

/// Each proxy appends its peer to `X-Forwarded-For`, so the client is the last address that is not
/// a trusted proxy. Anything before it was written by the client.
fn find_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let forwarded_entries = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','));
    let mut address = peer.to_canonical();
    for entry in forwarded_entries.rev() {
        if !trusted_proxies.iter().any(|network| network.contains(&address)) {
            break;
        }
        let Ok(forwarded_address) = String::from_utf8_lossy(entry).trim().parse::<IpAddr>() else { break };
        address = forwarded_address.to_canonical();
    }
    address
}
