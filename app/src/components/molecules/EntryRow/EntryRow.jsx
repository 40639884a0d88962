import Photo from "../../atoms/Photo/Photo";
import PlaceRow from "../PlaceRow/PlaceRow";
import SettingsRow from "../SettingsRow/SettingsRow";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

// A suggestion or a recent search.
const EntryRow = ({ q, genre, place, restaurant, onPress }) => {
    const format = useFormat();
    if (q) return <SettingsRow icon="search" title={q} onPress={onPress} />;
    if (place) return <PlaceRow place={place} onPress={onPress} />;
    if (genre)
        return (
            <SettingsRow
                icon="restaurant-outline"
                title={format.genres([genre])}
                onPress={onPress}
            />
        );
    const { cover, genres, nearestStation } = restaurant;
    return (
        <SettingsRow
            picture={<Photo path={cover?.cardUrl} style={styles.thumbnail} />}
            title={format.name(restaurant)}
            titleLines={2}
            subtitle={dotted(
                format.genres(genres.slice(0, 2)),
                nearestStation && format.name(nearestStation),
            )}
            onPress={onPress}
        />
    );
};

export default EntryRow;
