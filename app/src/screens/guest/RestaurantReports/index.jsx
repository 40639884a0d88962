import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import ReportCard from "../../../components/molecules/ReportCard/ReportCard";
import Screen from "../../../components/molecules/Screen/Screen";
import { useRestaurantReports } from "../../../queries/restaurants";

const RestaurantReports = ({ route }) => {
    const { t } = useTranslation();
    return (
        <Screen title={t("restaurant.reports.title")}>
            <PagedList
                query={useRestaurantReports(route.params.restaurantId)}
                renderItem={(report) => <ReportCard report={report} />}
                empty={
                    <EmptyState
                        icon="newspaper-outline"
                        title={t("restaurant.reports.none")}
                        message={t("restaurant.reports.noneMessage")}
                    />
                }
            />
        </Screen>
    );
};

export default RestaurantReports;
