import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import PlaceRow from "../../../components/molecules/PlaceRow/PlaceRow";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useSearchText } from "../../../hooks/useSearchText";
import { usePlaces } from "../../../queries/search";
import { useLayout } from "../../../theme";

const PlaceSheet = ({ onPick, onClose }) => {
    const { t } = useTranslation();
    const { settled, bar } = useSearchText();
    const pick = (place) => {
        onPick(place);
        onClose();
    };
    return (
        <Sheet title={t("editors.location.search")} onClose={onClose}>
            <SearchField label={t("search.areaPlaceholder")} autoFocus {...bar} />
            {/* Tall whatever is found, so that the field stays put while typing. */}
            <View style={{ minHeight: useLayout().height }}>
                <QueryView query={usePlaces(settled)}>
                    {({ items }) =>
                        items.length > 0 ? (
                            <SectionCard>
                                {items.map((place) => (
                                    <PlaceRow
                                        key={place.id}
                                        place={place}
                                        onPress={() => pick(place)}
                                    />
                                ))}
                            </SectionCard>
                        ) : (
                            <EmptyState
                                icon="train-outline"
                                title={t("search.noPlaces")}
                                message={t("search.noPlacesMessage")}
                            />
                        )
                    }
                </QueryView>
            </View>
        </Sheet>
    );
};

export default PlaceSheet;
