import { periodsOpeningOn } from "@soraseki/domain/hours.js";
import { openingStatus } from "@soraseki/domain/openingStatus.js";
import { addDays, JAPAN_ZONE, wallClock } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { useNow } from "../../../stores/clock";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";

const wordingOf = ({ isOpen, change }, today) => {
    if (!change) return isOpen ? "allDay" : "closed";
    if (isOpen) return "openUntil";
    return (
        { [today]: "opensToday", [addDays(today, 1)]: "opensTomorrow" }[change.date] ?? "opensOn"
    );
};

const shapeOf = ({ opens, closes }) => {
    if (opens === closes) return "fullDay";
    return closes < opens ? "overnight" : "period";
};

export const useHours = (restaurant) => {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const { tz: zone } = useViewpoint();
    const zoneLabel = useIsAbroad() && t("common.japanTime");
    const { date: today } = wallClock(now, zone);
    const { isOpen, change } = openingStatus(restaurant, now, zone);
    const describe = ({ opens, closes }) =>
        t(`restaurant.hours.${shapeOf({ opens, closes })}`, { opens, closes });
    const periods = periodsOpeningOn(restaurant, today).map(describe).join(t("formats.comma"));
    return {
        isOpen,
        today,
        zoneLabel,
        followsOtherClock: Boolean(zoneLabel) && zone !== JAPAN_ZONE,
        describe,
        headline: t(`restaurant.hours.${wordingOf({ isOpen, change }, today)}`, {
            time: change?.time,
            date: change && format.date(change.date),
        }),
        todayLine: dotted(
            t(periods ? "restaurant.hours.today" : "restaurant.hours.closedToday", { periods }),
            zoneLabel,
        ),
    };
};
