import { useTranslation } from "react-i18next";
import Notice from "../../../components/molecules/Notice/Notice";
import { lines } from "../../../utils/useFormat";

// Where the restaurant stands with the admins, and what its manager can do about it.
const StatusNotice = ({ listing: { status, moderationReason, approvalNeeded, supportEmail } }) => {
    const { t } = useTranslation();
    const reason = moderationReason && t("editors.dashboard.reason", { reason: moderationReason });

    if (status === "pending") {
        return (
            <Notice
                tone="pending"
                icon="hourglass"
                title={t("editors.dashboard.waiting")}
                message={lines(
                    t(`editors.dashboard.goesLive.${approvalNeeded ?? "restaurant"}`),
                    t("editors.dashboard.waitingAdvice"),
                )}
            />
        );
    }
    if (status === "hidden") {
        const support = supportEmail ?? t("editors.dashboard.support");
        return (
            <>
                <Notice
                    tone="danger"
                    icon="eye-off"
                    title={t("editors.hiddenByAdmin")}
                    message={lines(reason, t("editors.dashboard.hiddenEffect"))}
                />
                <Notice
                    icon="mail"
                    title={t("editors.dashboard.showAgain")}
                    message={t("editors.dashboard.showAgainAdvice", { support })}
                />
            </>
        );
    }
    if (!reason) return null;
    return (
        <Notice
            tone="danger"
            title={t("editors.dashboard.rejected")}
            message={lines(reason, t("editors.dashboard.rejectedAdvice"))}
        />
    );
};

export default StatusNotice;
