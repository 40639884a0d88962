import { useTranslation } from "react-i18next";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import Text from "../../../components/atoms/Text/Text";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import Notice from "../../../components/molecules/Notice/Notice";
import PlaceRow from "../../../components/molecules/PlaceRow/PlaceRow";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import SearchScreen from "../../../components/molecules/SearchScreen/SearchScreen";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useDevice } from "../../../services/device";
import { useAreaPicker } from "./useAreaPicker";

const AreaPicker = ({ route }) => {
    const { t } = useTranslation();
    const { reason, toResults } = route.params ?? {};
    const { q, bar, places, lastArea, locating, pick, pickFirst, pickPosition } =
        useAreaPicker(toResults);

    const { location } = useDevice();
    const toSettings = { title: t("search.settings"), onPress: () => location.openSettings() };

    const list = (title, items) => (
        <Section title={title}>
            <SectionCard>
                {items.map((place) => (
                    <PlaceRow key={place.id} place={place} onPress={() => pick(place)} />
                ))}
            </SectionCard>
            <Text variant="caption" centred>
                {t("search.stationCredit")}
            </Text>
        </Section>
    );

    return (
        <SearchScreen
            label={t("search.areaPlaceholder")}
            // The keyboard would cover the reason's remedies.
            autoFocus={!reason}
            onSubmitEditing={pickFirst}
            {...bar}
        >
            {q === "" && (
                <>
                    {!!reason && (
                        <Notice
                            tone="pending"
                            title={t(`search.reasons.${reason}`)}
                            message={t("search.pickInstead")}
                            action={reason === "denied" && toSettings}
                        />
                    )}
                    <Section title={t("search.chooseArea")}>
                        <SectionCard>
                            <SettingsRow
                                icon="navigate"
                                title={t("search.useLocation")}
                                disabled={locating}
                                onPress={pickPosition}
                            >
                                {locating && <Spinner />}
                            </SettingsRow>
                            <PlaceRow place={lastArea} onPress={() => pick(lastArea)} />
                        </SectionCard>
                    </Section>
                </>
            )}
            <QueryView query={places} loading={<LoadingCards count={2} flush />}>
                {({ items }) => {
                    if (q === "") {
                        const others = items.filter(({ id }) => id !== lastArea.id);
                        return list(t("search.popularAreas"), others);
                    }
                    return items.length > 0 ? (
                        list(t("search.places"), items)
                    ) : (
                        <EmptyState
                            icon="train-outline"
                            title={t("search.noPlaces")}
                            message={t("search.noPlacesMessage")}
                        />
                    );
                }}
            </QueryView>
        </SearchScreen>
    );
};

export default AreaPicker;
