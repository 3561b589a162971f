//! A loopback TCP proxy between a server process and PostgreSQL.

use sqlx::{ConnectOptions, PgPool};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use tokio_util::task::AbortOnDropHandle;
use url::Url;

pub struct DatabaseProxy {
    pub database_url: Url,
    is_connected: watch::Sender<bool>,
    _listener_task: AbortOnDropHandle<()>,
}

impl DatabaseProxy {
    pub async fn start(pool: &PgPool) -> Self {
        let options = pool.connect_options();
        let upstream_address = format!("{}:{}", options.get_host(), options.get_port());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let proxy_port = listener.local_addr().unwrap().port();
        let (is_connected, receiver) = watch::channel(true);
        let listener_task = tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    client,
                    upstream_address.clone(),
                    receiver.clone(),
                ));
            }
        });
        Self {
            database_url: (*options)
                .clone()
                .host("127.0.0.1")
                .port(proxy_port)
                .to_url_lossy(),
            is_connected,
            _listener_task: AbortOnDropHandle::new(listener_task),
        }
    }

    /// While `is_connected` is false, every open or new connection is closed.
    pub fn set_connected(&self, is_connected: bool) {
        self.is_connected.send_replace(is_connected);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    upstream_address: String,
    mut is_connected: watch::Receiver<bool>,
) {
    let forwarding = async {
        let mut upstream = TcpStream::connect(upstream_address).await?;
        tokio::io::copy_bidirectional(&mut client, &mut upstream).await
    };
    tokio::select! {
        biased;
        _ = is_connected.wait_for(|is_connected| !is_connected) => {}
        _ = forwarding => {}
    }
}
