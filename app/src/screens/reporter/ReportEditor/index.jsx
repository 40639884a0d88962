import { useTranslation } from "react-i18next";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useRestaurant } from "../../../queries/restaurants";
import ReportForm from "./ReportForm";

const ReportOn = ({ restaurantId }) => (
    <QueryView query={useRestaurant(restaurantId)}>
        {(restaurant) => <ReportForm subject={restaurant} />}
    </QueryView>
);

const ReportEditor = ({ route }) => {
    const { t } = useTranslation();
    const restaurantId = route.params?.restaurantId;
    return (
        <Screen title={t("reports.write")}>
            {restaurantId ? <ReportOn restaurantId={restaurantId} /> : <ReportForm />}
        </Screen>
    );
};

export default ReportEditor;
