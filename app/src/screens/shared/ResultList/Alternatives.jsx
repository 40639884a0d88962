import { useTranslation } from "react-i18next";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import Stack from "../../../components/atoms/Stack/Stack";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useAlternatives } from "../../../queries/search";
import { changeFilters, filterChangesOf } from "../../../stores/filters";
import { useFilterWords } from "../../../hooks/useFilterWords";
import { styles } from "./styles";

const ICONS = {
    widerRadius: "resize-outline",
    anywhere: "map-outline",
    nextDay: "calendar-outline",
    clearFilter: "close-circle-outline",
    clearAll: "refresh",
};

const Offers = ({ filters, offers }) => {
    const { t } = useTranslation();
    const words = useFilterWords();
    const titleOf = ({ kind, filter, change: { radius, date } }) =>
        t(`search.alternatives.${kind}`, {
            distance: radius && words.reach(radius),
            date: date && words.date(date),
            filter: filter && words[filter](filters[filter]),
            context: filters.date === "today" ? "fromToday" : undefined,
        });
    return (
        <SectionCard>
            {offers.map((offer) => {
                const [title, total] = [titleOf(offer), words.total(offer)];
                return (
                    <SettingsRow
                        key={title}
                        icon={ICONS[offer.kind]}
                        title={title}
                        figure={total}
                        label={`${title} (${t("search.found", { count: offer.total, total })})`}
                        onPress={() => changeFilters(filterChangesOf(offer.change))}
                    />
                );
            })}
        </SectionCard>
    );
};

export const NothingFound = ({ filters, query }) => {
    const { t } = useTranslation();
    const { data, error, isPending, refetch } = useAlternatives(query);
    const offers = data?.items;
    const advice =
        filters.q && filters.reach === "anywhere"
            ? "search.checkSpelling"
            : "search.nothingFoundMessage";
    return (
        <EmptyState
            icon="search"
            title={t("search.nothingFound")}
            message={t(offers?.length === 0 ? "search.nothingListed" : advice)}
        >
            {isPending && <Skeleton height={162} />}
            <ErrorNotice error={error} onRetry={refetch} />
            {offers?.length > 0 && <Offers filters={filters} offers={offers} />}
        </EmptyState>
    );
};

export const MoreChoice = ({ filters, query }) => {
    const { t } = useTranslation();
    const offers = useAlternatives(query).data?.items;
    if (!offers?.length) return null;
    return (
        <Stack style={styles.moreChoice}>
            <Section title={t("search.wantMore")}>
                <Offers filters={filters} offers={offers} />
            </Section>
        </Stack>
    );
};
