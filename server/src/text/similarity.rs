//! An edit distance whose costs follow the ways in which Indian names are commonly respelled.

/// The cost of an arbitrary edit; every other cost is relative to it.
const FULL_COST: u32 = 10;

/// Returns the similarity of two results of [`super::romanize`], from 0 (unrelated) to 1 (the same
/// name). Spellings of one name usually score at least 0.9.
pub fn measure_similarity(left: &str, right: &str) -> f64 {
    let length = count_required_letters(left).max(count_required_letters(right));
    if length == 0 {
        return 1.0;
    }
    let distance = measure_distance(left, right);
    (1.0 - f64::from(distance) / (f64::from(FULL_COST) * length as f64)).max(0.0)
}

/// Returns the length of a romanized `spelling` without its optional inherent vowels.
pub fn count_required_letters(spelling: &str) -> usize {
    spelling.bytes().filter(|&letter| letter != b'A').count()
}

/// Returns the edit distance of two results of [`super::romanize`]. An arbitrary edit costs 10, and
/// a common respelling less.
pub fn measure_distance(left: &str, right: &str) -> u32 {
    let (left, right) = (left.as_bytes(), right.as_bytes());
    let insertion_costs: Vec<u32> = (0..right.len())
        .map(|index| get_omission_cost(right, index))
        .collect();
    let mut row = vec![0; right.len() + 1];
    for (column, cost) in insertion_costs.iter().enumerate() {
        row[column + 1] = row[column] + cost;
    }
    for (index, &letter) in left.iter().enumerate() {
        let deletion_cost = get_omission_cost(left, index);
        let mut diagonal = row[0];
        row[0] += deletion_cost;
        for (column, &other) in right.iter().enumerate() {
            let distance = (diagonal + get_substitution_cost(letter, other))
                .min(row[column + 1] + deletion_cost)
                .min(row[column] + insertion_costs[column]);
            diagonal = std::mem::replace(&mut row[column + 1], distance);
        }
    }
    row[right.len()]
}

fn is_vowel(letter: u8) -> bool {
    matches!(
        letter,
        b'a' | b'e' | b'i' | b'o' | b'u' | b'A' | b'E' | b'O'
    )
}

/// Returns the cost of the other spelling lacking `spelling[index]`.
fn get_omission_cost(spelling: &[u8], index: usize) -> u32 {
    let Some(&previous) = index.checked_sub(1).and_then(|index| spelling.get(index)) else {
        return FULL_COST;
    };
    let is_before_vowel = spelling.get(index + 1).is_some_and(|&next| is_vowel(next));
    match spelling[index] {
        b'A' => 0,
        b'E' => 1,
        // A doubled consonant, as where two words meet: Vigyan Nagar, Vigyanagar.
        letter
            if spelling[..index].iter().rfind(|&&other| other != b'A') == Some(&letter)
                && !letter.is_ascii_digit() =>
        {
            1
        }
        // Aspiration is written freely ("Bagh", "Thiru"), but कटरा is not खतरा.
        b'h' if matches!(previous, b'b' | b'g' | b'j' | b'k') && is_before_vowel => 6,
        b'h' if !is_vowel(previous) => 3,
        b'y' if is_vowel(previous) => 2,
        b'v' if matches!(previous, b'o' | b'u' | b'N') => 3,
        b'N' => 4,
        letter if is_vowel(letter) && is_vowel(previous) => 4,
        // A final vowel makes another name: Sitapur, Sitapura.
        _ if index + 1 == spelling.len() => FULL_COST,
        letter if is_vowel(letter) => 7,
        _ => FULL_COST,
    }
}

fn get_substitution_cost(left: u8, right: u8) -> u32 {
    if left == right {
        return 0;
    }
    // Upper-case letters sort first.
    match (left.min(right), left.max(right)) {
        (b'A', b'a' | b'E') | (b'E', b'e') | (b'D', b'd' | b'r') | (b'N', b'm' | b'n') => 0,
        (b'O', b'o') => 1,
        (b'A', b'e' | b'o' | b'u') | (b'e', b'i') | (b'o', b'u') | (b'o' | b'u', b'v') => 3,
        (b'O', b'a' | b'u') | (b'i', b'y') | (b'g', b'j') | (b'b', b'v') | (b'f', b'p') => 4,
        (b'a', b'e' | b'o' | b'u') | (b'A' | b'E', b'i') => 6,
        (b'd', b'r') => 8,

        _ => FULL_COST,
    }
}
