//! The commands of the `aaspaas-server` binary.

use clap::{Arg, CommandFactory, FromArgMatches, Parser, Subcommand};

use crate::accounts::{self, GrantModeratorArgs};
use crate::config::Config;
use crate::directory::{self, ImportArgs};
use crate::news::{self, PollFeedsArgs};
use crate::{http, telemetry};

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the HTTP API and run the background jobs.
    Serve(Box<Config>),
    /// Poll every feed once, then exit.
    PollFeeds(PollFeedsArgs),
    /// Print the OpenAPI document.
    ExportOpenapi,
    /// Give an account the moderator role, or remove it.
    GrantModerator(GrantModeratorArgs),
    /// Load police stations, hospitals, fire stations and ambulance services from a file.
    ImportDirectory(ImportArgs),
}

/// Treats an empty environment variable as unset, so that the default of `argument` applies.
fn ignore_empty_variable(argument: Arg) -> Arg {
    match argument.get_env().and_then(std::env::var_os) {
        Some(value) if value.is_empty() => argument.env(None),
        _ => argument,
    }
}

impl Cli {
    /// Parses the flags and environment variables. Exits the process if one is invalid.
    pub fn parse_arguments() -> Self {
        let matches = Self::command()
            .mut_subcommands(|subcommand| subcommand.mut_args(ignore_empty_variable))
            .get_matches();
        Self::from_arg_matches(&matches).unwrap_or_else(|error| error.exit())
    }

    pub async fn run(self) -> anyhow::Result<()> {
        telemetry::init_logging();
        match self.command {
            Command::Serve(config) => http::serve(*config).await,
            Command::PollFeeds(args) => news::poll_all_feeds(args).await,
            Command::ExportOpenapi => {
                println!("{:#}", http::build_openapi_document()?);
                Ok(())
            }
            Command::GrantModerator(args) => accounts::grant_moderator(args).await,
            Command::ImportDirectory(args) => directory::import_directory(args).await,
        }
    }
}
