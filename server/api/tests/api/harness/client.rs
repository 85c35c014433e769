use reqwest::header::{CONTENT_TYPE, HeaderMap, HeaderName};
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;

#[derive(Clone)]
pub struct ApiClient {
    http: reqwest::Client,
    base_url: String,
    pub headers: HeaderMap,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    /// Null unless the body is JSON.
    pub body: Value,
    pub text: String,
    pub bytes: Vec<u8>,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        Self {
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
            base_url,
            headers: HeaderMap::new(),
        }
    }

    pub fn with_header(&self, name: &str, value: &str) -> Self {
        let mut client = self.clone();
        let name: HeaderName = name.parse().unwrap();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    pub fn with_token(&self, token: &str) -> Self {
        self.with_header("Authorization", &format!("Bearer {token}"))
    }

    /// Returns a client of this server that sends the headers, and thus the session, of `other`.
    pub fn with_session_of(&self, other: &Self) -> Self {
        Self {
            headers: other.headers.clone(),
            ..self.clone()
        }
    }

    pub async fn get(&self, path: impl AsRef<str>) -> TestResponse {
        self.send(Method::GET, path, None).await
    }

    pub async fn post(&self, path: impl AsRef<str>, body: Value) -> TestResponse {
        self.send(Method::POST, path, Some(body.to_string())).await
    }

    pub async fn put(&self, path: impl AsRef<str>, body: Value) -> TestResponse {
        self.send(Method::PUT, path, Some(body.to_string())).await
    }

    pub async fn patch(&self, path: impl AsRef<str>, body: Value) -> TestResponse {
        self.send(Method::PATCH, path, Some(body.to_string())).await
    }

    pub async fn delete(&self, path: impl AsRef<str>) -> TestResponse {
        self.send(Method::DELETE, path, None).await
    }

    pub async fn send(
        &self,
        method: Method,
        path: impl AsRef<str>,
        body: Option<String>,
    ) -> TestResponse {
        self.try_send(method, path.as_ref(), body).await.unwrap()
    }

    pub async fn try_send(
        &self,
        method: Method,
        path: &str,
        body: Option<String>,
    ) -> reqwest::Result<TestResponse> {
        TestResponse::read(self.build_request(method, path, body).send().await?).await
    }

    pub fn build_request(
        &self,
        method: Method,
        path: &str,
        body: Option<String>,
    ) -> RequestBuilder {
        let mut request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        if let Some(body) = body {
            request = request.header(CONTENT_TYPE, "application/json").body(body);
        }
        request.headers(self.headers.clone())
    }
}

impl TestResponse {
    pub async fn read(response: reqwest::Response) -> reqwest::Result<Self> {
        let (status, headers) = (response.status(), response.headers().clone());
        let bytes = response.bytes().await?.to_vec();
        Ok(Self {
            status,
            headers,
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            text: String::from_utf8_lossy(&bytes).into_owned(),
            bytes,
        })
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(self.status.is_success(), "{}: {}", self.status, self.text);
        self.body
    }

    #[track_caller]
    pub fn expect_problem(self, expected_status: u16, expected_code: &str) -> Value {
        let actual = (self.status.as_u16(), self.body["code"].as_str());
        assert_eq!(
            actual,
            (expected_status, Some(expected_code)),
            "{}",
            self.text
        );
        assert_eq!(self.headers[CONTENT_TYPE], "application/problem+json");
        self.body
    }
}
