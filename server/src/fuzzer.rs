//! A time-boxed mutation fuzzer for parsers, run by `npm run fuzz:parsers`. It uses proptest, which
//! shrinks a failing input and needs no instrumented build.

use std::time::{Duration, Instant};

use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::{Config, TestError, TestRunner};

const DEFAULT_DURATION_SECONDS: u64 = 60;
const BATCH_SIZE: u32 = 100;
const MAX_MUTATION_COUNT: usize = 8;
/// Boundary values, and characters whose length changes under case folding or normalization.
const COMMON_TOKENS: [&str; 20] = [
    "0",
    "-",
    "+",
    ".",
    " ",
    "\n",
    "\r",
    "\0",
    "99999",
    "4294967296",
    "18446744073709551616",
    "\u{feff}",
    "\u{200d}",
    "\u{93c}",
    "\u{94d}",
    "\u{958}",
    "९",
    "İ",
    "ß",
    "😀",
];

#[derive(Debug, Clone)]
enum Mutation {
    /// Replaces up to `length` bytes with `bytes`.
    Replace {
        length: usize,
        bytes: Vec<u8>,
    },
    /// Appends `count` copies of up to `length` bytes to those bytes.
    Repeat {
        length: usize,
        count: usize,
    },
    Truncate,
}

impl Mutation {
    fn apply(self, input: &mut Vec<u8>, position: Index) {
        let start = position.index(input.len() + 1);
        let remaining_length = input.len() - start;
        let get_range = |length: usize| start..start + length.min(remaining_length);
        match self {
            Self::Replace { length, bytes } => drop(input.splice(get_range(length), bytes)),
            Self::Repeat { length, count } => {
                let copies = input[get_range(length)].repeat(count);
                input.splice(start..start, copies);
            }
            Self::Truncate => input.truncate(start),
        }
    }
}

fn build_input_strategy(seeds: &[&str], tokens: &[&str]) -> impl Strategy<Value = Vec<u8>> {
    let convert = |texts: &[&str]| {
        texts
            .iter()
            .map(|text| text.as_bytes().to_vec())
            .collect::<Vec<_>>()
    };
    let replacement = prop_oneof![
        4 => select(convert(tokens)),
        2 => select(convert(&COMMON_TOKENS)),
        1 => any::<char>().prop_map(|character| character.to_string().into_bytes()),
        1 => prop::collection::vec(any::<u8>(), 0..2),
    ];
    let mutation = prop_oneof![
        16 => (prop_oneof![Just(0), 0..12_usize], replacement)
            .prop_map(|(length, bytes)| Mutation::Replace { length, bytes }),
        3 => (1..80_usize, 1..60_usize).prop_map(|(length, count)| Mutation::Repeat { length, count }),
        1 => Just(Mutation::Truncate),
    ];
    let mutations = prop::collection::vec((mutation, any::<Index>()), 1..=MAX_MUTATION_COUNT);
    (select(convert(seeds)), mutations).prop_map(|(mut input, mutations)| {
        for (mutation, position) in mutations {
            mutation.apply(&mut input, position);
        }
        input
    })
}

/// Calls `target` with `seeds` mutated by `tokens` for `FUZZ_SECONDS`, and fails if it panics.
/// `target` returns whether it accepted the input.
pub fn run_fuzzer(name: &str, seeds: &[&str], tokens: &[&str], target: impl Fn(&[u8]) -> bool) {
    assert!(
        seeds.iter().all(|seed| target(seed.as_bytes())),
        "{name} rejects a seed"
    );
    let seconds = std::env::var("FUZZ_SECONDS")
        .map_or(DEFAULT_DURATION_SECONDS, |value| value.parse().unwrap());
    let deadline = Instant::now() + Duration::from_secs(seconds);
    let strategy = build_input_strategy(seeds, tokens);
    let accepted_count = std::cell::Cell::new(0);
    let mut input_count = 0;
    while Instant::now() < deadline {
        let mut runner = TestRunner::new(Config {
            cases: BATCH_SIZE,
            failure_persistence: None,
            ..Config::default()
        });
        let result = runner.run(&strategy, |input| {
            accepted_count.update(|count| count + u32::from(target(&input)));
            Ok(())
        });
        if let Err(TestError::Fail(reason, input)) = result {
            panic!("{name}: {reason}\ninput: b\"{}\"", input.escape_ascii());
        }
        input_count += BATCH_SIZE;
    }
    println!(
        "{name}: {input_count} inputs in {seconds} s, {} accepted",
        accepted_count.get()
    );
}
