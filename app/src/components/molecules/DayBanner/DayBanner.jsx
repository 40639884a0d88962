import { useTranslation } from "react-i18next";
import Banner from "../Banner/Banner";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";

const DayBanner = ({ date, isToday, totals, waiting }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const zone = useIsAbroad() && t("common.japanTime");
    const counted = (key, count) => t(key, { count, figure: format.number(count) });
    const day = format.date(date);
    return (
        <Banner
            icon="people"
            heading={dotted(isToday ? t("incoming.todayIs", { day }) : day, zone)}
            figure={counted("incoming.guests", totals.guests)}
            caption={dotted(
                counted("incoming.bookings", totals.bookings),
                waiting && counted("incoming.waiting", waiting),
            )}
        />
    );
};

export default DayBanner;
