import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import RestaurantCard from "../../../components/molecules/RestaurantCard/RestaurantCard";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useRestaurantCards } from "../../../hooks/useRestaurantCards";
import { useResults } from "../../../queries/search";
import { styles } from "./styles";

// It steps aside while one of its restaurants is open, and is back for the next.
const AreaList = ({ title, query, onClose }) => {
    const { t } = useTranslation();
    const cardOf = useRestaurantCards();
    const results = useResults(query);
    useRefreshOnReturn(results);
    return (
        <Sheet holdsList title={title} onClose={onClose}>
            <View style={styles.list}>
                <PagedList
                    query={results}
                    numColumns={1}
                    empty={<EmptyState icon="search" title={t("map.nothingHere")} />}
                    renderItem={(restaurant) => <RestaurantCard compact {...cardOf(restaurant)} />}
                />
            </View>
        </Sheet>
    );
};

export default AreaList;
