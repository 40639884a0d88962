import { genreOf } from "@soraseki/domain/genres.js";
import { genresSuggestedBy, searchableText } from "@soraseki/domain/searchText.js";
import { searchPlaces } from "../places/actions.js";
import { cardsOf } from "./cards.js";
import { criteriaOf } from "./criteria.js";
import { bestNamed } from "./listSql.js";

const MOST = { places: 5, genres: 3, restaurants: 5 };

const withoutAliases = ({ aliases, ...shown }) => shown;

// The first word must be in a name; the others may say where or what it is.
const restaurantsNamed = (db, query, now) => {
    const criteria = criteriaOf(query, now);
    const [first, ...others] = criteria.words;
    if (!first) return [];
    const words = [{ ...first, genres: [], column: "names" }, ...others];
    const best = { text: searchableText([query.q]), rows: MOST.restaurants };
    const ids = bestNamed(db, { ...criteria, words }, best).map(({ id }) => id);
    return cardsOf(db, ids, criteria);
};

export const suggest = (db, query, now) => ({
    places: searchPlaces(query.q, MOST.places).map(withoutAliases),
    genres: genresSuggestedBy(query.q).slice(0, MOST.genres).map(genreOf).map(withoutAliases),
    restaurants: restaurantsNamed(db, query, now),
});
