import { explainIssue } from "@soraseki/domain/schemas/issues.js";
import { searchFiltersSchema } from "@soraseki/domain/schemas/search.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

const PAUSE = 200;

// Keywords as the API takes them: `q` at once, and `settled` after a pause in the typing.
// Both are blank while there is a `complaint`.
export const useKeywords = (text) => {
    const { i18n } = useTranslation();
    const { data: q = "", error } = searchFiltersSchema.shape.q.safeParse(text, {
        error: (issue) => explainIssue(issue, i18n.language),
    });
    const [settled] = useDebounce(q, PAUSE);
    return { q, settled, complaint: error?.issues[0].message };
};

// `bar` holds the props of a SearchScreen.
export const useSearchText = () => {
    const [text, setText] = useState("");
    const { complaint, ...keywords } = useKeywords(text);
    return { ...keywords, bar: { text, complaint, onChangeText: setText } };
};
