// Japanese has no spaces between words, and FTS5's own trigram tokenizer finds nothing shorter
// than three characters (寿司, 鮨). So each position of a text gives a token of its next three
// characters, or as many as are left, and a short word is looked up as a prefix. Tokens only
// narrow the candidates down: the text itself decides.
const TOKEN_LENGTH = 3;

// The tokenizer would split at ASCII punctuation, and the query syntax would act on it.
const charactersOf = (word) => [...word.replace(/[^a-z\d\x80-\uffff]/g, "¤")];

const tokenAt = (first, index, characters) =>
    first + (characters[index + 1] ?? "") + (characters[index + 2] ?? "");

// Longer than any token of a text.
const genreToken = (slug) => `§${slug}`;

export const tokensOf = (text, genres) => {
    const tokens = text.split(/\s/).flatMap((word) => charactersOf(word).map(tokenAt));
    return [...tokens, ...genres.map(genreToken)].join(" ");
};

const holding = (word) => {
    const tokens = charactersOf(word).map(tokenAt);
    if (tokens.length < TOKEN_LENGTH) return `"${tokens[0]}" *`;
    // Tokens that overlap would add work and rule out little more.
    const last = tokens.length - TOKEN_LENGTH;
    return tokens
        .filter((_, index) => index === last || (index < last && index % TOKEN_LENGTH === 0))
        .map((token) => `"${token}"`)
        .join(" AND ");
};

// The FTS5 query for entries that may match every word.
export const tokenQuery = (words) =>
    words
        .map(({ text, runOn = text, genres, column }) => {
            const spellings = [...new Set([text, runOn])].map(holding);
            const choices = [...spellings, ...genres.map((slug) => `"${genreToken(slug)}"`)];
            return `${column === "text" ? "" : "nameTokens : "}(${choices.join(" OR ")})`;
        })
        .join(" AND ");
