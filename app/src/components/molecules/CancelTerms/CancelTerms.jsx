import { whyNotAllowed } from "@soraseki/domain/bookingStatus.js";
import { CANCEL_HOURS, cancelDeadline } from "@soraseki/domain/bookingTerms.js";
import { useTranslation } from "react-i18next";
import { useVisitTime } from "../../../utils/useVisitTime";
import Notice from "../Notice/Notice";

// Until when a table at `start` can be cancelled, once it is confirmed.
const CancelTerms = ({ start, now, isConfirmed }) => {
    const { t } = useTranslation();
    const visitTime = useVisitTime();
    return whyNotAllowed("dinerCancel", { status: "confirmed", start }, now) ? (
        <Notice
            tone="pending"
            title={t(isConfirmed ? "booking.cancelClosed" : "booking.startsSoon", {
                hours: CANCEL_HOURS,
            })}
            message={t(isConfirmed ? "booking.cancelClosedMessage" : "booking.startsSoonMessage", {
                hours: CANCEL_HOURS,
            })}
        />
    ) : (
        <Notice
            tone="success"
            title={t("booking.freeCancellation")}
            message={t("booking.cancelUntil", { time: visitTime(cancelDeadline(start)) })}
        />
    );
};

export default CancelTerms;
