//! The `serve` command.

use std::net::SocketAddr;
use std::sync::Arc;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use super::build_router;
use crate::config::Config;
use crate::state::AppState;
use crate::time::SystemClock;
use crate::{database, jobs, telemetry};

/// Serves until SIGINT or SIGTERM, then completes the requests in flight.
pub async fn serve(config: Config) -> anyhow::Result<()> {
    let metrics_router = telemetry::install_metrics()?;
    let pool = database::connect_and_migrate(&config.database).await?;
    let state = AppState::new(config, pool, Arc::new(SystemClock))?;
    let shutdown_signal = listen_for_shutdown()?;

    if let Some(address) = state.config.metrics_bind_address {
        let listener = bind_listener(address, "METRICS_BIND_ADDRESS").await?;
        tokio::spawn(axum::serve(listener, metrics_router).into_future());
    }
    let listener = bind_listener(state.config.bind_address, "BIND_ADDRESS")
        .await?
        .tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::debug!(%error, "cannot set TCP_NODELAY");
            }
        });

    std::thread::spawn(crate::places::warm_up);
    std::thread::spawn(crate::news::relevance::warm_up);
    let mut jobs = jobs::spawn_jobs(&state);
    let service = build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown_signal)
        .await?;

    jobs.shutdown().await;
    state.pool.close().await;
    Ok(())
}

async fn bind_listener(address: SocketAddr, setting: &str) -> anyhow::Result<TcpListener> {
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {setting}={address}"))?;
    tracing::info!(setting, address = %listener.local_addr()?, "listening");
    Ok(listener)
}

fn listen_for_shutdown() -> anyhow::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
}
