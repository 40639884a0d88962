import { useTranslation } from "react-i18next";
import Notice from "../../../components/molecules/Notice/Notice";

const StatusNotice = ({ listing: { status, moderationReason: reason, approvalNeeded } }) => {
    const { t } = useTranslation();
    const withReason = (advice) =>
        [reason && t("editors.dashboard.reason", { reason }), t(advice)].filter(Boolean).join("\n");

    if (status === "pending") {
        return (
            <Notice
                tone="pending"
                icon="hourglass"
                title={t("editors.dashboard.waiting")}
                message={t(`editors.dashboard.goesLive.${approvalNeeded ?? "restaurant"}`)}
            />
        );
    }
    if (status === "hidden") {
        return (
            <Notice
                tone="danger"
                icon="eye-off"
                title={t("editors.hiddenByAdmin")}
                message={withReason("editors.dashboard.hiddenAdvice")}
            />
        );
    }
    if (!reason) return null;
    return (
        <Notice
            tone="danger"
            title={t("editors.dashboard.rejected")}
            message={withReason("editors.dashboard.rejectedAdvice")}
        />
    );
};

export default StatusNotice;
