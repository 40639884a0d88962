import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";
import { isBookNow, useFilters } from "../../../stores/filters";
import FilterBar from "./FilterBar";
import ResultList from "./ResultList";

const titleOf = (filters) => {
    if (isBookNow(filters)) return "common.bookNow";
    if (filters.openNow) return "common.openNow";
    if (filters.trending) return "search.trending";
    const isAllNew = filters.sort === "newest" && filters.reach === "anywhere" && !filters.q;
    return isAllNew ? "search.newest" : "search.results";
};

const Results = () => {
    const { t } = useTranslation();
    return (
        <Screen title={t(titleOf(useFilters()))}>
            <FilterBar />
            <ResultList />
        </Screen>
    );
};

export default Results;
