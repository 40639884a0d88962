import { useTranslation } from "react-i18next";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import SearchScreen from "../../../components/molecules/SearchScreen/SearchScreen";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useFirstPosition } from "../../../hooks/useLocate";
import { forgetSearches, keyOfEntry } from "../../../stores/recentSearches";
import EntryRow from "../../../components/molecules/EntryRow/EntryRow";
import { useSearch } from "./useSearch";

const Search = () => {
    const { t } = useTranslation();
    useFirstPosition();
    const { q, bar, groups, source, open } = useSearch();
    const searchForText = () => q && open({ q });
    const clearRecent = {
        title: t("search.clear"),
        label: t("search.clearRecent"),
        onPress: forgetSearches,
    };
    return (
        <SearchScreen label={t("search.placeholder")} onSubmitEditing={searchForText} {...bar}>
            {q !== "" && (
                <SectionCard>
                    <SettingsRow
                        icon="search"
                        title={t("search.searchFor", { q })}
                        subtitle={t("search.searchForHint")}
                        onPress={searchForText}
                    />
                </SectionCard>
            )}
            <ErrorNotice error={source.error} onRetry={source.refetch} />
            {source.isLoading && <LoadingCards count={2} flush />}
            {groups.map(([name, entries]) => (
                <Section
                    key={name}
                    title={t(`search.${name}`)}
                    action={name === "recent" && clearRecent}
                >
                    <SectionCard>
                        {entries.map((entry) => (
                            <EntryRow
                                key={keyOfEntry(entry)}
                                {...entry}
                                onPress={() => open(entry)}
                            />
                        ))}
                    </SectionCard>
                </Section>
            ))}
        </SearchScreen>
    );
};

export default Search;
