import { parsePhone } from "@soraseki/domain/phone.js";
import { keywordsOf } from "@soraseki/domain/searchText.js";
import { compactAscii } from "@soraseki/domain/text.js";
import { newestFirst } from "../../http/paging.js";
import { tokenQuery } from "../search/tokens.js";
import { findIds } from "./findSql.js";
import { RECORDS } from "./records.js";

const HAS_PHONE = ["users", "restaurants"];

// Phone numbers are stored as +81…, however they were typed.
const wordsOf = (kind, q) => {
    const phone = HAS_PHONE.includes(kind) && !/\p{L}/u.test(compactAscii(q)) && parsePhone(q);
    return phone ? [phone.number] : keywordsOf(q);
};

export const findRecords = ({ db }, kind, { q = "", limit, cursor, ...filters }) => {
    const words = wordsOf(kind, q);
    const criteria = {
        ...filters,
        words: JSON.stringify(words),
        tokens: tokenQuery(words.map((text) => ({ text, genres: [], column: "text" }))),
    };
    return newestFirst({ limit, cursor }, (window) =>
        findIds(db, kind, { ...criteria, ...window }).map((id) => RECORDS[kind](db, id)),
    );
};
