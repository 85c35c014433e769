use homestand_api::config::Url;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

/// A TCP proxy in front of MySQL, with which a test simulates an outage.
pub struct DatabaseProxy {
    pub url: Url,
    availability: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let upstream_addresses = database_url.socket_addrs(|| Some(3306)).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (availability, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((mut client, _)) = listener.accept().await {
                if !*receiver.borrow() {
                    continue;
                }
                let mut upstream = TcpStream::connect(&*upstream_addresses).await.unwrap();
                let mut receiver = receiver.clone();
                tokio::spawn(async move {
                    tokio::select! {
                        biased;
                        _ = receiver.wait_for(|is_available| !is_available) => {}
                        _ = copy_bidirectional(&mut client, &mut upstream) => {}
                    }
                });
            }
        });
        Self { url, availability }
    }

    /// Closes every connection, and each new one until [`Self::end_outage`].
    pub fn begin_outage(&self) {
        self.availability.send_replace(false);
    }

    pub fn end_outage(&self) {
        self.availability.send_replace(true);
    }
}
