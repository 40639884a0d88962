// The numbers that stand for genres and budget bands in the search index.
import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { GENRE_SLUGS } from "@soraseki/domain/genres.js";

const GENRE_BITS = new Map(GENRE_SLUGS.map((slug, index) => [slug, 1n << BigInt(index)]));

export const genreBitsOf = (slugs) => slugs.reduce((bits, slug) => bits | GENRE_BITS.get(slug), 0n);

export const genresIn = (bits) => GENRE_SLUGS.filter((slug) => bits & GENRE_BITS.get(slug));

export const bandOf = (budgetBand) => BUDGET_BANDS.indexOf(budgetBand);
