//! A JSON document that is serialized and compressed once and served many times.

use std::io::Read;

use anyhow::Result;
use axum::body::Body;
use axum::http::{HeaderMap, HeaderValue, StatusCode, header};
use axum::response::Response;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use bytes::Bytes;
use serde::Serialize;
use sha2::{Digest, Sha256};

/// Higher qualities take many times longer for a few percent, and each score compresses anew.
const BROTLI_QUALITY: u32 = 5;
const BROTLI_WINDOW_BITS: u32 = 20;
const BROTLI_BUFFER_BYTES: usize = 4096;

pub struct EncodedJson {
    etag: HeaderValue,
    identity: Bytes,
    gzip: Bytes,
    brotli: Bytes,
}

/// The request headers that select a response.
pub struct Negotiation {
    accept_encoding: Option<HeaderValue>,
    if_none_match: Option<HeaderValue>,
    has_credentials: bool,
}

impl Negotiation {
    pub fn from_headers(headers: &HeaderMap) -> Self {
        Self {
            accept_encoding: headers.get(header::ACCEPT_ENCODING).cloned(),
            if_none_match: headers.get(header::IF_NONE_MATCH).cloned(),
            has_credentials: headers.contains_key(header::AUTHORIZATION),
        }
    }

    fn accepts_encoding(&self, encoding: &str) -> bool {
        split_list(&self.accept_encoding).any(|item| {
            let (name, weight) = item.split_once(';').unwrap_or((item, "q=1"));
            name.trim() == encoding && weight.trim().trim_start_matches("q=").parse() != Ok(0.0)
        })
    }
}

impl EncodedJson {
    pub fn new(value: &impl Serialize) -> Result<Self> {
        let json = serde_json::to_vec(value)?;
        let digest = BASE64_URL_SAFE_NO_PAD.encode(&Sha256::digest(&json)[..12]);
        let gzip = flate2::read::GzEncoder::new(json.as_slice(), flate2::Compression::default());
        let brotli = brotli::CompressorReader::new(
            json.as_slice(),
            BROTLI_BUFFER_BYTES,
            BROTLI_QUALITY,
            BROTLI_WINDOW_BITS,
        );
        Ok(Self {
            // Weak, because the three encodings share it.
            etag: format!("W/\"{digest}\"").try_into()?,
            gzip: read_bytes(gzip)?,
            brotli: read_bytes(brotli)?,
            identity: json.into_boxed_slice().into(),
        })
    }

    pub fn count_bytes(&self) -> usize {
        self.identity.len() + self.gzip.len() + self.brotli.len()
    }

    pub fn build_response(&self, negotiation: &Negotiation) -> Response {
        let cache_control = if negotiation.has_credentials {
            "no-store"
        } else {
            "no-cache"
        };
        let mut headers = HeaderMap::with_capacity(16);
        let mut set_header = |name, value| headers.insert(name, HeaderValue::from_static(value));
        set_header(header::CACHE_CONTROL, cache_control);
        set_header(header::VARY, "accept-encoding, authorization");

        let mut response = Response::new(Body::empty());
        if split_list(&negotiation.if_none_match).any(|etag| etag == self.etag) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
        } else {
            set_header(header::CONTENT_TYPE, "application/json");
            let mut encodings = [("br", &self.brotli), ("gzip", &self.gzip)].into_iter();
            let body = match encodings.find(|(name, _)| negotiation.accepts_encoding(name)) {
                Some((name, body)) => {
                    set_header(header::CONTENT_ENCODING, name);
                    body
                }
                None => &self.identity,
            };
            *response.body_mut() = body.clone().into();
        }
        headers.insert(header::ETAG, self.etag.clone());
        *response.headers_mut() = headers;
        response
    }
}

fn split_list(header_value: &Option<HeaderValue>) -> impl Iterator<Item = &str> {
    let text = header_value.as_ref().and_then(|value| value.to_str().ok());
    text.unwrap_or_default().split(',').map(str::trim)
}

fn read_bytes(mut reader: impl Read) -> Result<Bytes> {
    let mut bytes = Vec::new();
    reader.read_to_end(&mut bytes)?;
    Ok(bytes.into_boxed_slice().into())
}
