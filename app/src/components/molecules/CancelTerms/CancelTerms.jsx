import { CANCEL_HOURS, cancelDeadline } from "@soraseki/domain/bookingTerms.js";
import { useTranslation } from "react-i18next";
import { useVisitTime } from "../../../utils/useVisitTime";
import Notice from "../Notice/Notice";

// Until when a table at `start` can be cancelled. `stage` is "confirmed" or, for a booking that is
// not yet sent, "instant" or "request".
const CancelTerms = ({ start, now, stage }) => {
    const { t } = useTranslation();
    const visitTime = useVisitTime();
    const deadline = cancelDeadline(start);
    const terms = { context: stage, hours: CANCEL_HOURS, time: visitTime(deadline) };
    return now > deadline ? (
        <Notice
            tone="pending"
            title={t("booking.cancelClosed", terms)}
            message={t("booking.cancelClosedMessage", terms)}
        />
    ) : (
        <Notice
            tone="success"
            title={t("booking.freeCancellation")}
            message={t("booking.cancelUntil", terms)}
        />
    );
};

export default CancelTerms;
