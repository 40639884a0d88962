import { useTranslation } from "react-i18next";
import { dotted, useFormat } from "./useFormat";

export const usePlaceWords = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const short = (place) => (place.name ? format.name(place) : t(`search.spots.${place.kind}`));
    return {
        // "Tokyo" alone would read as the whole city.
        title: (place) =>
            place.kind === "station" ? t("search.station", { name: short(place) }) : short(place),
        whereabouts: ({ prefecture, prefectureLatin, line, ...place }) =>
            dotted(
                format.otherName(place),
                format.name({ name: prefecture, nameLatin: prefectureLatin }),
                line,
            ),
        short,
    };
};
