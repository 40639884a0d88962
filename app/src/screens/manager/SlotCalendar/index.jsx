import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useSlotCalendar } from "../../../queries/managerSlots";
import DayGrid from "./DayGrid";
import Overview from "./Overview";
import PatternSummary from "./PatternSummary";

const SlotCalendar = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { restaurantId } = route.params;
    const calendar = useSlotCalendar(restaurantId);
    useRefreshOnReturn(calendar);
    const open = (screen, params) => navigation.navigate(screen, { restaurantId, ...params });

    return (
        <Screen title={t("slots.title")}>
            <QueryView query={calendar}>
                {({ restaurant, pattern, days }) => (
                    <Page
                        onRefresh={calendar.refetch}
                        footer={
                            <Button
                                icon="repeat"
                                title={t(pattern ? "slots.editPattern" : "slots.setUpPattern")}
                                onPress={() => open("SlotPattern")}
                            />
                        }
                    >
                        <Overview
                            restaurant={restaurant}
                            pattern={pattern}
                            days={days}
                            onOpen={open}
                        />
                        <DayGrid
                            days={days}
                            hours={restaurant.hours}
                            onOpen={(date) => open("SlotDay", { date })}
                        />
                        {pattern && (
                            <PatternSummary restaurantId={restaurantId} pattern={pattern} />
                        )}
                    </Page>
                )}
            </QueryView>
        </Screen>
    );
};

export default SlotCalendar;
