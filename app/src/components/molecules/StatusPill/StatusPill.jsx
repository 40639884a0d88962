import { useTranslation } from "react-i18next";
import Tag from "../../atoms/Tag/Tag";
import { STATUS_LOOKS } from "./looks";

const StatusPill = ({ status }) => {
    const { t } = useTranslation();
    return <Tag solid title={t(`booking.statuses.${status}`)} {...STATUS_LOOKS[status]} />;
};

export default StatusPill;
