import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import Notice from "../../../components/molecules/Notice/Notice";
import RestaurantCard from "../../../components/molecules/RestaurantCard/RestaurantCard";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useRestaurantCards } from "../../../hooks/useRestaurantCards";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { useResults } from "../../../queries/search";
import { queryOf, useFilters } from "../../../stores/filters";
import { styles } from "./styles";

const PinCard = ({ id }) => {
    const { t } = useTranslation();
    const cardOf = useRestaurantCards();
    const query = { ...queryOf({ ...useFilters(), reach: "anywhere" }, useViewpoint()), ids: id };
    const card = useResults(query);
    // With no date chosen, the times are today's. A date also filters, so they are asked for apart.
    const today = useResults({ ...query, date: "today" }, { enabled: !query.date });
    useRefreshOnReturn(card);
    useRefreshOnReturn(today);

    if (card.error) return <ErrorNotice error={card.error} onRetry={card.refetch} />;
    if (card.isPending || today.isLoading)
        return (
            <Card>
                <Skeleton height={88} />
            </Card>
        );
    const restaurant = today.data?.items[0] ?? card.data.items[0];
    if (!restaurant) return <Notice message={t("map.noLongerMatches")} />;
    return <RestaurantCard compact {...cardOf(restaurant)} style={styles.floating} />;
};

const Preview = ({ id, onClose }) => {
    const { t } = useTranslation();
    return (
        <>
            <RoundButton
                on="photo"
                icon="close"
                label={t("map.closePreview")}
                onPress={onClose}
                style={styles.close}
            />
            <PinCard id={id} />
        </>
    );
};

export default Preview;
