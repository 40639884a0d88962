import { usePlaceWords } from "../../../utils/usePlaceWords";
import SettingsRow from "../SettingsRow/SettingsRow";

const ICONS = { station: "train-outline", here: "navigate-outline" };

const PlaceRow = ({ place, ...props }) => {
    const words = usePlaceWords();
    return (
        <SettingsRow
            icon={ICONS[place.kind] ?? "location-outline"}
            title={words.title(place)}
            subtitle={words.whereabouts(place)}
            {...props}
        />
    );
};

export default PlaceRow;
