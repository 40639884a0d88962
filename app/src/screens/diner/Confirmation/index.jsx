import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import BookingFacts from "../../../components/molecules/BookingFacts/BookingFacts";
import BookingLinks from "../../../components/molecules/BookingLinks/BookingLinks";
import BookingStanding from "../../../components/molecules/BookingStanding/BookingStanding";
import BookingTicket from "../../../components/molecules/BookingTicket/BookingTicket";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { STATUS_LOOKS } from "../../../components/molecules/StatusPill/looks";
import { useCall } from "../../../hooks/useCall";
import { usePushPermission } from "../../../hooks/usePushPermission";
import { useBooking } from "../../../queries/bookings";
import { useNow } from "../../../stores/clock";

const Confirmation = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const now = useNow();
    const call = useCall();
    const query = useBooking(params.bookingId);
    usePushPermission();
    const toMyBookings = () =>
        navigation.popTo("Tabs", { screen: "Bookings", params: { when: undefined } });
    return (
        <Screen title={t("booking.yourBooking")}>
            <QueryView query={query}>
                {(booking) => (
                    <Page
                        gap={12}
                        footer={<Button title={t("booking.myBookings")} onPress={toMyBookings} />}
                    >
                        <Stack gap={4} align="center">
                            <IconTile size={56} round solid {...STATUS_LOOKS[booking.status]} />
                            <Text variant="headline" role="heading" aria-level={2} centred>
                                {t([
                                    `booking.outcomes.${booking.status}`,
                                    `booking.statuses.${booking.status}`,
                                ])}
                            </Text>
                        </Stack>
                        <BookingTicket booking={booking} />
                        <BookingStanding booking={booking} now={now} />
                        <BookingFacts booking={booking} />
                        <BookingLinks booking={booking} now={now} onCall={call} />
                    </Page>
                )}
            </QueryView>
        </Screen>
    );
};

export default Confirmation;
