import { mealAt } from "@soraseki/domain/meals.js";
import { seatingSpread } from "@soraseki/domain/slotPattern.js";
import { HOUR, MINUTE, minutesOf, timeOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import { useFormat, WEEKDAYS } from "./useFormat";

const LONGEST_MEAL = 10 * HOUR;

// How the calendar and the pattern editor describe a sitting.
export const useSittingWords = () => {
    const { t } = useTranslation();
    const format = useFormat();
    return {
        name: (sitting) => {
            const spread = seatingSpread(sitting);
            const midway = timeOf(minutesOf(sitting.firstSeating) + spread / MINUTE / 2);
            return t(spread > LONGEST_MEAL ? "slots.allDay" : `booking.meals.${mealAt(midway)}`);
        },
        days: (weekdays) =>
            weekdays.length === WEEKDAYS.length
                ? t("slots.everyDay")
                : weekdays.map(format.weekday).join(t("slots.betweenDays")),
        minutes: (minutes) =>
            minutes >= 60 && minutes % 30 === 0
                ? t("slots.longStay", { minutes, hours: minutes / 60 })
                : t("formats.minutes", { minutes }),
    };
};
