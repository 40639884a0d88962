import { useTranslation } from "react-i18next";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useBooking } from "../../../queries/bookings";
import Details from "./Details";

const BookingDetail = ({ route: { params } }) => {
    const { t } = useTranslation();
    const query = useBooking(params.bookingId);
    useRefreshOnReturn(query);
    return (
        <Screen title={t("booking.yourBooking")}>
            <QueryView query={query} loading={<LoadingCards count={2} photo />}>
                {(booking) => <Details stored={booking} />}
            </QueryView>
        </Screen>
    );
};

export default BookingDetail;
