import { useTranslation } from "react-i18next";
import Notice from "../Notice/Notice";

const HiddenNotice = ({ item: { hidden, moderationReason } }) => {
    const { t } = useTranslation();
    if (!hidden) return null;
    return (
        <Notice
            tone="danger"
            icon="eye-off"
            title={t("editors.hiddenByAdmin")}
            message={moderationReason}
        />
    );
};

export default HiddenNotice;
