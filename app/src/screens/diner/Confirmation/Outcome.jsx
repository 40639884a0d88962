import { useNavigation } from "@react-navigation/native";
import { bookingAt } from "@soraseki/domain/bookingStatus.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import BookingOverview from "../../../components/molecules/BookingOverview/BookingOverview";
import Page from "../../../components/molecules/Page/Page";
import { STATUS_LOOKS } from "../../../components/molecules/StatusPill/looks";
import { useCall } from "../../../hooks/useCall";
import { useNow } from "../../../stores/clock";

const Outcome = ({ stored }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useNow();
    const call = useCall();
    const booking = bookingAt(stored, now);
    const { status } = booking;
    const toMyBookings = () =>
        navigation.popTo("Tabs", { screen: "Bookings", params: { when: undefined } });
    return (
        <Page gap={12} footer={<Button title={t("booking.myBookings")} onPress={toMyBookings} />}>
            <Stack gap={4} align="center">
                <IconTile size={56} round solid {...STATUS_LOOKS[status]} />
                <Text variant="headline" role="heading" aria-level={2} centred>
                    {t([`booking.outcomes.${status}`, `booking.statuses.${status}`])}
                </Text>
            </Stack>
            <BookingOverview booking={booking} now={now} onCall={call} />
        </Page>
    );
};

export default Outcome;
