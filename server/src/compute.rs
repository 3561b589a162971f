//! The threads for CPU-bound work, one per core.
//!
//! `spawn_blocking` would start a thread for each concurrent task, and each thread keeps its own
//! heap, so a burst of requests would multiply the resident memory.

use std::sync::LazyLock;

use tokio::runtime::{Builder, Runtime};
use tokio::task::JoinHandle;

static POOL: LazyLock<Runtime> = LazyLock::new(|| {
    Builder::new_multi_thread()
        .thread_name("compute")
        .build()
        .expect("the operating system refused to start the compute threads")
});

/// Runs `task` once a thread is free. `task` must not wait for I/O.
pub fn spawn_task<T: Send + 'static>(task: impl FnOnce() -> T + Send + 'static) -> JoinHandle<T> {
    POOL.spawn(async { task() })
}
