import { useTranslation } from "react-i18next";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useSlotCalendar } from "../../../queries/managerSlots";
import PatternForm from "./PatternForm";

const SlotPattern = ({ route }) => {
    const { t } = useTranslation();
    const { restaurantId } = route.params;
    return (
        <Screen title={t("slots.pattern")}>
            <QueryView query={useSlotCalendar(restaurantId)}>
                {(calendar) => <PatternForm restaurantId={restaurantId} calendar={calendar} />}
            </QueryView>
        </Screen>
    );
};

export default SlotPattern;
