import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import Notice from "../../../components/molecules/Notice/Notice";
import { useFormat } from "../../../utils/useFormat";

const obstacleOf = ({ hours, onlineBooking, status }) => {
    if (hours.length === 0) return "noHours";
    if (!onlineBooking) return "phoneOnly";
    return status === "live" ? null : "notLive";
};

const MENDED_IN = { noHours: "HoursEditor", phoneOnly: "ProfileEditor" };

const Overview = ({ restaurant, pattern, days, onOpen }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const onSale = days.filter(({ seatsOnSale }) => seatsOnSale > 0);
    const obstacle = obstacleOf(restaurant);
    const editor = MENDED_IN[obstacle];
    return (
        <>
            <Banner
                icon="calendar"
                heading={format.name(restaurant)}
                figure={t("slots.daysOnSale", { count: onSale.length })}
                caption={
                    onSale.length > 0 &&
                    t(pattern ? "slots.keepsFilling" : "slots.onSaleUntil", {
                        date: format.shortDate(onSale.at(-1).date),
                    })
                }
            />
            {obstacle && (
                <Notice
                    tone="pending"
                    message={t(`slots.obstacles.${obstacle}`)}
                    action={editor && { title: t("slots.mend"), onPress: () => onOpen(editor) }}
                />
            )}
            {!pattern && (
                <Notice
                    icon="sparkles"
                    message={t("slots.patternPitch", { days: LIMITS.daysAhead })}
                />
            )}
        </>
    );
};

export default Overview;
