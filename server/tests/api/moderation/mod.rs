mod decisions;
mod queues;
mod reports;
