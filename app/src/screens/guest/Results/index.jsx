import { useState } from "react";
import { useTranslation } from "react-i18next";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Screen from "../../../components/molecules/Screen/Screen";
import { useFirstPosition } from "../../../hooks/useLocate";
import { useHasMap } from "../../../services/map";
import { isBookNow, useFilters } from "../../../stores/filters";
import ResultMap from "../../shared/ResultMap/ResultMap";
import FilterBar from "../../shared/ResultList/FilterBar";
import ResultList from "../../shared/ResultList/ResultList";

const titleOf = (filters) => {
    if (isBookNow(filters)) return "common.bookNow";
    if (filters.openNow) return "common.openNow";
    if (filters.trending) return "search.trending";
    const isAllNew = filters.sort === "newest" && filters.reach === "anywhere" && !filters.q;
    return isAllNew ? "search.newest" : "search.results";
};

const Results = () => {
    const { t } = useTranslation();
    useFirstPosition();
    const [showsMap, setShowsMap] = useState(false);
    const toggle = useHasMap() && (
        <RoundButton
            icon={showsMap ? "list" : "map-outline"}
            label={t(showsMap ? "map.showList" : "map.showMap")}
            onPress={() => setShowsMap(!showsMap)}
        />
    );
    return (
        <Screen title={t(titleOf(useFilters()))} action={toggle}>
            {showsMap ? (
                <ResultMap />
            ) : (
                <>
                    <FilterBar />
                    <ResultList />
                </>
            )}
        </Screen>
    );
};

export default Results;
