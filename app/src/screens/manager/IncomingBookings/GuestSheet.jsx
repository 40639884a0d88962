import { bookingAt } from "@soraseki/domain/bookingStatus.js";
import { formatPhone } from "@soraseki/domain/phone.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import BookingFacts from "../../../components/molecules/BookingFacts/BookingFacts";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import Notice from "../../../components/molecules/Notice/Notice";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import StatusPill from "../../../components/molecules/StatusPill/StatusPill";
import { useCall } from "../../../hooks/useCall";
import { useGuestBooking } from "../../../queries/incoming";
import { useNow } from "../../../stores/clock";
import { useGuestName } from "../../../utils/useGuestName";
import NextSteps from "./NextSteps";

const GuestDetails = ({ booking, onAsk }) => {
    const { t } = useTranslation();
    const call = useCall();
    const nameOf = useGuestName();
    const { guest, reference, status, endedBy, reason } = booking;
    return (
        <>
            <Row spread wrap gap={4}>
                <Text variant="headline">{nameOf(guest)}</Text>
                <StatusPill status={status} />
            </Row>
            {["declined", "cancelled"].includes(status) && (
                <Notice
                    title={t(`incoming.endedBy.${endedBy}`)}
                    message={reason && t("booking.reason", { reason })}
                />
            )}
            <BookingFacts booking={booking} forStaff>
                <SettingsRow
                    icon="receipt-outline"
                    title={t("booking.reference")}
                    figure={reference}
                />
                {guest.phone ? (
                    <SettingsRow
                        icon="call-outline"
                        title={t("incoming.callGuest")}
                        subtitle={formatPhone(guest.phone)}
                        onPress={() => call(guest.phone)}
                    />
                ) : (
                    <SettingsRow icon="call-outline" tone="muted" title={t("incoming.noPhone")} />
                )}
            </BookingFacts>
            <NextSteps booking={booking} onAsk={onAsk} />
            {status === "confirmed" && (
                <Button
                    kind="dangerOutline"
                    small
                    title={t("incoming.restaurantCancel.action")}
                    onPress={() => onAsk({ booking, change: "restaurantCancel" })}
                />
            )}
        </>
    );
};

// `listed` is the booking as a list has it, shown until a fresh copy arrives.
const GuestSheet = ({ id, listed, onAsk, onClose, children }) => {
    const { t } = useTranslation();
    const now = useNow();
    const { data = listed, error, refetch } = useGuestBooking(id);
    return (
        <Sheet title={t("incoming.details")} onClose={onClose}>
            <QueryView query={{ data, error, refetch }} loading={<LoadingCards count={1} />}>
                {(booking) => <GuestDetails booking={bookingAt(booking, now)} onAsk={onAsk} />}
            </QueryView>
            {children}
        </Sheet>
    );
};

export default GuestSheet;
