import { useNavigation } from "@react-navigation/native";
import { bookingAt, isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import BookingOverview from "../../../components/molecules/BookingOverview/BookingOverview";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import Page from "../../../components/molecules/Page/Page";
import { useCall } from "../../../hooks/useCall";
import { useIsTooLateToCancel, useWayOut } from "../../../hooks/useWayOut";
import { useNow } from "../../../stores/clock";

const Details = ({ stored }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useNow();
    const call = useCall();
    const { buttonFor, dialog } = useWayOut();
    const booking = bookingAt(stored, now);
    const { restaurant, restaurantId, partySize } = booking;
    const wayOut = buttonFor(booking, useIsTooLateToCancel(booking));
    const bookAgain = restaurant.status === "live" && restaurant.onlineBooking && (
        <Button
            title={t("booking.bookAgain")}
            onPress={() => navigation.navigate("Booking", { restaurantId, party: partySize })}
        />
    );
    return (
        <Page
            gap={12}
            footer={
                isUpcoming(booking, now) ? <Button {...wayOut} title={wayOut.label} /> : bookAgain
            }
        >
            <BookingOverview booking={booking} now={now} onCall={call} />
            {dialog && <ConfirmDialog {...dialog} />}
        </Page>
    );
};

export default Details;
