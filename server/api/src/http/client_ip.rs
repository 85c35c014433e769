use std::fmt;
use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use ipnet::Ipv6Net;

use crate::errors::{ApiError, ApiResult};
use crate::state::AppState;

/// The address of the client, for rate limits: the nearest hop that is not a trusted proxy.
#[derive(Clone, Copy, Debug)]
pub struct ClientIp(pub IpAddr);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let headers = parts.headers.get_all("x-forwarded-for").into_iter();
        let mut hops = headers.flat_map(|value| value.to_str().unwrap_or_default().split(','));

        let proxies = &state.settings.trusted_proxies;
        let mut address = peer.ip().to_canonical();
        while proxies.iter().any(|network| network.contains(&address))
            && let Some(Ok(hop)) = hops.next_back().map(|hop| hop.trim().parse::<IpAddr>())
        {
            address = hop.to_canonical();
        }
        Ok(Self(address))
    }
}

/// An IPv6 client controls a whole /64 network, so the network is its rate limit key.
impl fmt::Display for ClientIp {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.0 {
            IpAddr::V4(address) => address.fmt(formatter),
            IpAddr::V6(address) => Ipv6Net::new_assert(address, 64).trunc().fmt(formatter),
        }
    }
}
