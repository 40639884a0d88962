import { useTranslation } from "react-i18next";
import { useFormat } from "../../../utils/useFormat";
import { useGuestName } from "../../../utils/useGuestName";
import Stack from "../../atoms/Stack/Stack";
import Notice from "../Notice/Notice";
import SectionCard from "../SectionCard/SectionCard";
import SettingsRow from "../SettingsRow/SettingsRow";
import StatusPill from "../StatusPill/StatusPill";

// Bookings that still stand at times when the restaurant is now closed.
const CutOffBookings = ({ bookings, onOpen }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const nameOf = useGuestName();
    if (bookings.length === 0) return null;
    return (
        <Stack gap={8}>
            <Notice
                tone="pending"
                title={t("slots.cutOff", { count: bookings.length })}
                message={t("slots.cutOffAdvice")}
            />
            <SectionCard>
                {bookings.map((booking) => (
                    <SettingsRow
                        key={booking.id}
                        title={nameOf(booking.guest)}
                        subtitle={`${format.slotDateTime(booking.start)}\n${format.people(booking.partySize)}`}
                        onPress={() => onOpen(booking)}
                    >
                        <StatusPill status={booking.status} />
                    </SettingsRow>
                ))}
            </SectionCard>
        </Stack>
    );
};

export default CutOffBookings;
