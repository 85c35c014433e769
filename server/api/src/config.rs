//! Configuration from environment variables.

use std::env::{self, VarError};
use std::fmt::Display;
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, Result, anyhow, ensure};
use hmac::{Hmac, KeyInit, Mac};
use ipnet::IpNet;
use sha2::Sha256;
pub use url::Url;

const MIN_SECRET_KEY_LENGTH: usize = 32;

/// The configuration that request handling needs.
#[derive(Clone)]
pub struct Settings {
    /// The origin in share links and slips.
    pub public_url: Url,
    pub secret_key: SecretKey,
    /// The directory of the web build. Without one, only the API is served.
    pub web_root: Option<PathBuf>,
    /// The networks whose `X-Forwarded-For` header is trusted.
    pub trusted_proxies: Vec<IpNet>,
    pub app_links: AppLinks,
    /// Multiplies every rate limit.
    pub rate_limit_multiplier: NonZeroU32,
}

/// The phone apps that may open event links.
#[derive(Clone, Default)]
pub struct AppLinks {
    pub ios_app_id: Option<String>,
    pub android_package: Option<String>,
    pub android_certificate_fingerprints: Vec<String>,
}

impl Settings {
    pub fn new(public_url: Url, secret_key: SecretKey) -> Self {
        Self {
            public_url,
            secret_key,
            web_root: None,
            trusted_proxies: Vec::new(),
            app_links: AppLinks::default(),
            rate_limit_multiplier: NonZeroU32::MIN,
        }
    }

    pub fn from_environment() -> Result<Self> {
        let public_url: Url = require_variable("PUBLIC_URL")?;
        ensure!(
            matches!(public_url.scheme(), "http" | "https") && public_url.path() == "/",
            "PUBLIC_URL must be an http or https origin without a path; it is {public_url}"
        );
        let defaults = Self::new(public_url, require_variable("SECRET_KEY")?);
        Ok(Self {
            web_root: read_variable("WEB_ROOT")?,
            trusted_proxies: read_list_variable("TRUSTED_PROXIES")?,
            app_links: AppLinks {
                ios_app_id: read_variable("IOS_APP_ID")?,
                android_package: read_variable("ANDROID_PACKAGE")?,
                android_certificate_fingerprints: read_list_variable("ANDROID_CERT_FINGERPRINTS")?,
            },
            ..defaults
        })
    }

    /// Returns the public URL of `path`, which starts with a slash.
    pub fn build_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.origin().ascii_serialization())
    }
}

/// The root of every signing key. It has no `Debug` implementation, so it cannot be logged.
#[derive(Clone)]
pub struct SecretKey(Hmac<Sha256>);

impl SecretKey {
    /// Returns a key that is independent of the key of any other `purpose`.
    pub fn derive_key(&self, purpose: &str) -> [u8; 32] {
        let mac = self.0.clone().chain_update(purpose);
        mac.finalize().into_bytes().into()
    }
}

impl FromStr for SecretKey {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        ensure!(
            text.len() >= MIN_SECRET_KEY_LENGTH,
            "it has {} characters; the minimum is {MIN_SECRET_KEY_LENGTH}",
            text.len()
        );
        Ok(Self(Hmac::new_from_slice(text.as_bytes())?))
    }
}

/// Parses the variable `name`. An error names the variable and omits its value, which can be secret.
pub fn read_variable<T: FromStr<Err: Display>>(name: &str) -> Result<Option<T>> {
    match env::var(name) {
        Ok(text) if !text.trim().is_empty() => parse_value(name, &text).map(Some),
        Ok(_) | Err(VarError::NotPresent) => Ok(None),
        Err(VarError::NotUnicode(_)) => Err(anyhow!("{name} is not valid UTF-8")),
    }
}

pub fn require_variable<T: FromStr<Err: Display>>(name: &str) -> Result<T> {
    read_variable(name)?.with_context(|| format!("the environment variable {name} is required"))
}

fn read_list_variable<T: FromStr<Err: Display>>(name: &str) -> Result<Vec<T>> {
    let text: Option<String> = read_variable(name)?;
    let items = text.iter().flat_map(|text| text.split(','));
    items.map(|item| parse_value(name, item)).collect()
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, text: &str) -> Result<T> {
    let value = text.trim().parse();
    value.map_err(|error| anyhow!("{name} is invalid: {error}"))
}
