import { keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import MoreButton from "../../../components/molecules/MoreButton/MoreButton";
import SearchSheet from "../../../components/molecules/SearchSheet/SearchSheet";
import { useSearchText } from "../../../hooks/useSearchText";
import { useResults } from "../../../queries/search";
import EntryRow from "../../../components/molecules/EntryRow/EntryRow";

const RestaurantSheet = ({ onChoose, onClose }) => {
    const { t } = useTranslation();
    const { settled, bar } = useSearchText();
    const results = useResults({ q: settled }, { placeholderData: keepPreviousData });
    return (
        <SearchSheet
            title={t("reports.choose")}
            field={{ label: t("reports.searchBy"), ...bar }}
            query={results}
            renderItem={(restaurant) => (
                <EntryRow
                    key={restaurant.id}
                    restaurant={restaurant}
                    onPress={() => onChoose(restaurant)}
                />
            )}
            empty={{
                icon: "search",
                title: t("reports.noMatch"),
                message: t("reports.noMatchNote"),
            }}
            onClose={onClose}
        >
            <MoreButton query={results} />
        </SearchSheet>
    );
};

export default RestaurantSheet;
