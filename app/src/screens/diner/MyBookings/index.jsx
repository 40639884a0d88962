import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import InboxButton from "../../../components/molecules/InboxButton/InboxButton";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import Screen from "../../../components/molecules/Screen/Screen";
import Segments from "../../../components/molecules/Segments/Segments";
import { usePushPermission } from "../../../hooks/usePushPermission";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useWayOut } from "../../../hooks/useWayOut";
import { useBookings } from "../../../queries/bookings";
import { useUnreadCount } from "../../../queries/notifications";
import BookingCard from "./BookingCard";

const LISTS = ["upcoming", "past"];

const MyBookings = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const when = params?.when === "past" ? "past" : "upcoming";
    const bookings = useBookings(when);
    const unreadCount = useUnreadCount();
    const { buttonFor, dialog } = useWayOut();
    useRefreshOnReturn(bookings);
    usePushPermission(when === "upcoming" && bookings.data?.items.length > 0);
    return (
        <Screen
            isTab
            title={t("booking.myBookings")}
            action={<InboxButton unreadCount={unreadCount} />}
        >
            <Segments
                options={LISTS.map((value) => ({ value, title: t(`booking.${value}.title`) }))}
                value={when}
                onChange={(value) => navigation.setParams({ when: value })}
            />
            <PagedList
                key={when}
                query={bookings}
                renderItem={(booking) => <BookingCard booking={booking} wayOutOf={buttonFor} />}
                empty={
                    <EmptyState
                        icon="calendar-outline"
                        title={t(`booking.${when}.empty`)}
                        message={t(`booking.${when}.emptyMessage`)}
                        action={{
                            title: t("booking.findTable"),
                            onPress: () => navigation.navigate("Home"),
                        }}
                    />
                }
            />
            {dialog && <ConfirmDialog {...dialog} />}
        </Screen>
    );
};

export default MyBookings;
