import { useTranslation } from "react-i18next";
import PlaceRow from "../../../components/molecules/PlaceRow/PlaceRow";
import SearchSheet from "../../../components/molecules/SearchSheet/SearchSheet";
import { useSearchText } from "../../../hooks/useSearchText";
import { usePlaces } from "../../../queries/search";

const PlaceSheet = ({ onPick, onClose }) => {
    const { t } = useTranslation();
    const { settled, bar } = useSearchText();
    const pick = (place) => {
        onPick(place);
        onClose();
    };
    return (
        <SearchSheet
            title={t("editors.location.search")}
            field={{ label: t("search.areaPlaceholder"), ...bar }}
            query={usePlaces(settled)}
            renderItem={(place) => (
                <PlaceRow key={place.id} place={place} onPress={() => pick(place)} />
            )}
            empty={{
                icon: "train-outline",
                title: t("search.noPlaces"),
                message: t("search.noPlacesMessage"),
            }}
            onClose={onClose}
        />
    );
};

export default PlaceSheet;
