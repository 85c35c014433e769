use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, Mutex};

use homestand_api::auth::{accounts, sessions};
use homestand_api::clock::Clock;
use homestand_api::config::{Settings, Url};
use homestand_api::event_store::Snapshot;
use homestand_api::mailer::Mailer;
use homestand_api::routes::API_PREFIX;
use homestand_api::state::AppState;
use homestand_api::storage::{connect_database, tournaments};
use homestand_api::{jobs, server};
use homestand_dev::InMemoryMailer;
use homestand_domain::model::{EventId, Tournament};
use jiff::{SignedDuration, Timestamp};
use sea_orm::TransactionTrait;
use tokio::net::TcpListener;
use uuid::Uuid;

use super::{ApiClient, TestDatabase, TestSocket};

pub const PUBLIC_URL: &str = "https://homestand.example";
pub const SECRET_KEY: &str = "a-test-key-of-at-least-32-characters";
/// The owner of the tournaments that [`TestApp::store_tournament`] stores.
pub const OWNER_EMAIL: &str = "owner@example.com";
const START_TIME: &str = "2027-06-01T12:00:00Z";

tokio::task_local! {
    /// Marks the task that polls revisions. Each request runs on the task of its connection.
    static SERVER_TASK: ();
}

pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<TestClock>,
    pub mailer: Arc<InMemoryMailer>,
    /// `http://127.0.0.1:<port>`.
    pub origin: String,
    /// A client of the routes under `/api/v1`, without a session.
    pub anonymous: ApiClient,
    pub database: Arc<TestDatabase>,
    /// The number of SQL statements that the instance has run, apart from its revision poll.
    pub query_count: Arc<AtomicUsize>,
}

/// What a test can replace before the server starts.
pub struct TestOptions {
    pub settings: Settings,
    pub mailer: Arc<dyn Mailer>,
    pub database_url: Url,
}

/// A clock that changes only when a test changes it.
pub struct TestClock(Mutex<Timestamp>);

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut TestOptions)) -> Self {
        Self::start_on(Arc::new(TestDatabase::acquire().await), configure).await
    }

    /// Starts another instance, with empty caches, on the same database.
    pub async fn start_second_instance(&self) -> Self {
        Self::start_on(self.database.clone(), |_| {}).await
    }

    pub async fn start_on(
        database: Arc<TestDatabase>,
        configure: impl FnOnce(&mut TestOptions),
    ) -> Self {
        let mailer = Arc::new(InMemoryMailer::default());
        let clock = Arc::new(TestClock(Mutex::new(START_TIME.parse().unwrap())));
        let mut options = TestOptions {
            settings: Settings::new(PUBLIC_URL.parse().unwrap(), SECRET_KEY.parse().unwrap()),
            mailer: mailer.clone(),
            database_url: database.url.clone(),
        };
        configure(&mut options);

        let mut connection = connect_database(&options.database_url).await.unwrap();
        let query_count = Arc::new(AtomicUsize::new(0));
        let counter = query_count.clone();
        connection.set_metric_callback(move |_| {
            if SERVER_TASK.try_get().is_err() {
                counter.fetch_add(1, Ordering::Relaxed);
            }
        });
        let state = AppState::new(connection, options.mailer, clock.clone(), options.settings);
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let origin = format!("http://{}", listener.local_addr().unwrap());
        let router = server::build_router(&state).unwrap();
        let server = server::serve_requests(listener, router, state.clone());
        tokio::spawn(SERVER_TASK.scope((), server));
        let anonymous = ApiClient::new(format!("{origin}{API_PREFIX}"));
        Self {
            state,
            clock,
            mailer,
            origin,
            anonymous,
            query_count,
            database,
        }
    }

    /// Returns a client with a new session, without the exchange of a sign-in code.
    pub async fn sign_in(&self, email: &str) -> ApiClient {
        let director_id = self.create_account(email).await;
        let token = sessions::create_session(&self.state, director_id).await;
        self.anonymous.with_token(&token.unwrap())
    }

    /// Stores `tournament` without applying any rule, and returns a client of its owner.
    pub async fn store_tournament(&self, tournament: &Tournament) -> ApiClient {
        let owner_id = self.create_account(OWNER_EMAIL).await;
        let snapshot = Snapshot::new(tournament.clone(), owner_id, self.clock.now());
        let transaction = self.state.database.begin().await.unwrap();
        tournaments::insert_snapshot(&transaction, &snapshot)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        self.sign_in(OWNER_EMAIL).await
    }

    /// Reads the tournament from the database, bypassing every cache.
    pub async fn load_tournament(&self, event_id: EventId) -> Tournament {
        let transaction = self.state.database.begin().await.unwrap();
        let snapshot = tournaments::load_snapshot(&transaction, event_id).await;
        transaction.commit().await.unwrap();
        snapshot.unwrap().tournament
    }

    /// Runs each scheduled job once.
    pub async fn run_jobs(&self) {
        jobs::apply_due_changes(self.state.clone()).await.unwrap();
        jobs::delete_expired_data(self.state.clone()).await.unwrap();
    }

    pub async fn connect_socket(&self, event_id: EventId) -> TestSocket {
        TestSocket::connect(&self.origin, event_id).await.unwrap()
    }

    async fn create_account(&self, email: &str) -> Uuid {
        let email = email.parse().unwrap();
        let account = accounts::find_or_create_account(&self.state, &email).await;
        account.unwrap().id
    }
}

impl TestClock {
    pub fn set(&self, now: Timestamp) {
        *self.0.lock().unwrap() = now;
    }

    pub fn advance(&self, duration: SignedDuration) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> Timestamp {
        *self.0.lock().unwrap()
    }
}
