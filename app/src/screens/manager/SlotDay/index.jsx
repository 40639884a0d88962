import { isApprovedAs } from "@soraseki/domain/roles.js";
import { calendarDate } from "@soraseki/domain/schemas/fields.js";
import { diningDayOf } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import CutOffBookings from "../../../components/molecules/CutOffBookings/CutOffBookings";
import DayBar from "../../../components/molecules/DayBar/DayBar";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useSlotDay } from "../../../queries/managerSlots";
import { useNow } from "../../../stores/clock";
import { useUser } from "../../../stores/session";
import AddSlotDialog from "./AddSlotDialog";
import DayControls from "./DayControls";
import EditedNotice from "./EditedNotice";
import SeatsBanner from "./SeatsBanner";
import SlotList from "./SlotList";

const SlotDay = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { restaurantId } = route.params;
    const today = useNow(diningDayOf);
    const date = calendarDate.catch(today).parse(route.params.date);
    const takesBookings = isApprovedAs(useUser(), "manager");
    const query = useSlotDay(restaurantId, date);
    const [adding, setAdding] = useState(false);
    useRefreshOnReturn(query);

    const openBookings = (booking) =>
        navigation.navigate("IncomingBookings", { restaurantId, date, bookingId: booking?.id });

    return (
        <Screen
            title={t("slots.dayTitle")}
            action={
                takesBookings && (
                    <RoundButton
                        icon="people-outline"
                        label={t("slots.dayBookings")}
                        onPress={() => openBookings()}
                    />
                )
            }
        >
            <DayBar
                date={date}
                today={today}
                onChange={(next) => navigation.setParams({ date: next })}
            />
            <QueryView query={query}>
                {(day) => (
                    <Page
                        key={day.date}
                        onRefresh={query.refetch}
                        footer={
                            <Button
                                icon="add"
                                title={t("slots.addSlot")}
                                onPress={() => setAdding(true)}
                            />
                        }
                    >
                        <SeatsBanner day={day} />
                        <DayControls restaurantId={restaurantId} day={day} />
                        <CutOffBookings bookings={day.affectedBookings} onOpen={openBookings} />
                        <SlotList slots={day.slots} />
                        {/* Last, or the first seat tap would push the rows from under the finger. */}
                        {day.edited && day.hasPattern && (
                            <EditedNotice restaurantId={restaurantId} date={day.date} />
                        )}
                        {adding && (
                            <AddSlotDialog
                                restaurantId={restaurantId}
                                day={day}
                                onClose={() => setAdding(false)}
                            />
                        )}
                    </Page>
                )}
            </QueryView>
        </Screen>
    );
};

export default SlotDay;
