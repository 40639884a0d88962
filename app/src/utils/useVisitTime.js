import { useTranslation } from "react-i18next";
import { dotted, useFormat } from "./useFormat";
import { useIsAbroad } from "./useIsAbroad";

// Words an instant as a date and time, labelled "Japan time" on a phone that keeps another.
export const useVisitTime = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const zone = useIsAbroad() && t("common.japanTime");
    return (instant) => dotted(format.slotDateTime(new Date(instant).toISOString()), zone);
};
