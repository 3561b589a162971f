mod businesses;
mod detail;
mod editing;
mod images;
mod nearby;
