import { useTranslation } from "react-i18next";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { usePushPermission } from "../../../hooks/usePushPermission";
import { useBooking } from "../../../queries/bookings";
import Outcome from "./Outcome";

const Confirmation = ({ route: { params } }) => {
    const { t } = useTranslation();
    const query = useBooking(params.bookingId);
    usePushPermission();
    return (
        <Screen title={t("booking.yourBooking")}>
            <QueryView query={query}>{(booking) => <Outcome stored={booking} />}</QueryView>
        </Screen>
    );
};

export default Confirmation;
