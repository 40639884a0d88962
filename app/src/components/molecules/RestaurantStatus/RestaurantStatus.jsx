import { useTranslation } from "react-i18next";
import Tag from "../../atoms/Tag/Tag";

const LOOKS = {
    draft: { tone: "muted", icon: "create" },
    pending: { tone: "pending", icon: "hourglass" },
    live: { tone: "success", icon: "checkmark" },
    hidden: { tone: "danger", icon: "eye-off" },
};

const RestaurantStatus = ({ status }) => {
    const { t } = useTranslation();
    return <Tag solid title={t(`editors.statuses.${status}`)} {...LOOKS[status]} />;
};

export default RestaurantStatus;
