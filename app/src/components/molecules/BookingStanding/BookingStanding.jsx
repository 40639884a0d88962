import { isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { useTranslation } from "react-i18next";
import { useVisitTime } from "../../../utils/useVisitTime";
import CancelTerms from "../CancelTerms/CancelTerms";
import Notice from "../Notice/Notice";

// What a booking's status means for the diner just now.
const BookingStanding = ({ booking, now }) => {
    const { t } = useTranslation();
    const visitTime = useVisitTime();
    const { status, start, answerBy, endedBy, reason } = booking;
    if (status === "requested") {
        return (
            <Notice
                tone="pending"
                icon="hourglass-outline"
                title={t("booking.waiting")}
                message={t("booking.answerBy", { time: visitTime(answerBy) })}
            />
        );
    }
    if (isUpcoming(booking, now)) return <CancelTerms start={start} now={now} stage="confirmed" />;
    const isSetback = !["confirmed", "completed"].includes(status) && endedBy !== "diner";
    return (
        <Notice
            tone={isSetback ? "pending" : "action"}
            title={t(`booking.standing.${status}`, { context: endedBy })}
            message={reason && t("booking.reason", { reason })}
        />
    );
};

export default BookingStanding;
