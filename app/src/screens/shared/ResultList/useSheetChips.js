import { useTranslation } from "react-i18next";
import { reachOf, usePlace } from "../../../stores/filters";
import { dotted } from "../../../utils/useFormat";
import { usePlaceWords } from "../../../utils/usePlaceWords";
import AreaChoice from "../FilterChoices/AreaChoice";
import BudgetChoice from "../FilterChoices/BudgetChoice";
import GenreChoice from "../../../components/molecules/GenreChoice/GenreChoice";
import PartyChoice from "../FilterChoices/PartyChoice";
import { useFilterWords } from "../../../hooks/useFilterWords";
import WhenChoice from "../FilterChoices/WhenChoice";

// The chips that open a sheet: each filter's name, its value if it has one, and its control.
export const useSheetChips = (filters) => {
    const { t } = useTranslation();
    const words = useFilterWords();
    const place = usePlaceWords().short(usePlace());
    const { party, date, time, genres, budget } = filters;
    const reach = reachOf(filters);
    const first = words.genres(genres.slice(0, 1));
    return [
        {
            name: t("search.area"),
            value: dotted(reach !== "anywhere" && place, words.reach(reach)),
            Control: AreaChoice,
        },
        { name: t("common.partySize"), value: String(party), icon: "people", Control: PartyChoice },
        {
            name: t("search.date"),
            value: date && dotted(words.date(date), time),
            Control: WhenChoice,
        },
        {
            name: t("search.genre"),
            value:
                genres.length > 1
                    ? t("search.andMore", { first, count: genres.length - 1 })
                    : first,
            Control: GenreChoice,
        },
        { name: t("search.budget"), value: budget && words.budget(budget), Control: BudgetChoice },
    ];
};
