import { keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import Stack from "../../../components/atoms/Stack/Stack";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import MoreButton from "../../../components/molecules/MoreButton/MoreButton";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useSearchText } from "../../../hooks/useSearchText";
import { useResults } from "../../../queries/search";
import EntryRow from "../../../components/molecules/EntryRow/EntryRow";
import { styles } from "./styles";

const RestaurantSheet = ({ onChoose, onClose }) => {
    const { t } = useTranslation();
    const { settled, bar } = useSearchText();
    const results = useResults({ q: settled }, { placeholderData: keepPreviousData });
    return (
        <Sheet title={t("reports.choose")} onClose={onClose}>
            <SearchField label={t("reports.searchBy")} autoFocus {...bar} />
            <Stack style={styles.results}>
                <QueryView query={results} loading={<Skeleton height={220} />}>
                    {({ items }) =>
                        items.length > 0 ? (
                            <SectionCard>
                                {items.map((restaurant) => (
                                    <EntryRow
                                        key={restaurant.id}
                                        restaurant={restaurant}
                                        onPress={() => onChoose(restaurant)}
                                    />
                                ))}
                            </SectionCard>
                        ) : (
                            <EmptyState
                                icon="search"
                                title={t("reports.noMatch")}
                                message={t("reports.noMatchNote")}
                            />
                        )
                    }
                </QueryView>
                <MoreButton query={results} />
            </Stack>
        </Sheet>
    );
};

export default RestaurantSheet;
