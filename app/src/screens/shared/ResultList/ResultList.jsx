import { useIsFocused } from "@react-navigation/native";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import RestaurantCard from "../../../components/molecules/RestaurantCard/RestaurantCard";
import { useRestaurantCards } from "../../../hooks/useRestaurantCards";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { useResults } from "../../../queries/search";
import { queryOf, useFilters } from "../../../stores/filters";
import { MoreChoice, NothingFound } from "./Alternatives";
import { styles } from "./styles";
import Summary from "./Summary";

const FEW = 3;

const ResultList = () => {
    const filters = useFilters();
    const query = queryOf(filters, useViewpoint());
    const results = useResults(query, { enabled: useIsFocused() });
    const cardOf = useRestaurantCards();
    const total = results.data?.total;
    // One match for a name is a success; one table for tonight is thin.
    const isThin = total > 0 && total <= FEW && !filters.q;

    return (
        <PagedList
            query={results}
            loading={<LoadingCards wide photo />}
            header={<Summary filters={filters} found={results.data} />}
            empty={<NothingFound filters={filters} query={query} />}
            renderItem={(restaurant) => (
                <RestaurantCard {...cardOf(restaurant)} style={styles.card} />
            )}
            {...(isThin && { ListFooterComponent: <MoreChoice filters={filters} query={query} /> })}
        />
    );
};

export default ResultList;
