import { addDays, japanDate } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import { useNow } from "../stores/clock";
import { useFormat } from "../utils/useFormat";

export const TOGGLES = ["instant", "openNow", "onlineBooking", "trending"];

const capitalised = (words) => words[0].toUpperCase() + words.slice(1);

// How each filter's value reads, by the filter's name.
export const useFilterWords = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const tomorrow = addDays(useNow(japanDate), 1);
    const namedDays = { today: t("common.today"), [tomorrow]: t("common.tomorrow") };
    return {
        ...Object.fromEntries(TOGGLES.map((name) => [name, () => t(`search.toggles.${name}`)])),
        q: (q) => t("search.quoted", { q }),
        reach: (reach) => (reach === "anywhere" ? t("search.anywhere") : `${reach} km`),
        genres: format.genres,
        budget: (band) => capitalised(format.budget(band)),
        date: (date) => namedDays[date] ?? format.date(date),
        time: (time) => time,
        total: ({ total, totalIsCapped }) => format.number(total) + (totalIsCapped ? "+" : ""),
    };
};
