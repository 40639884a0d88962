import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import { useSearchText } from "../../../hooks/useSearchText";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { usePlaces, useSuggestions } from "../../../queries/search";
import { chooseArea, startSearch } from "../../../stores/filters";
import { rememberSearch, useRecentSearches } from "../../../stores/recentSearches";

const POPULAR_SHOWN = 6;

const placeEntries = (places = []) => places.map((place) => ({ place }));

const suggestedGroups = ({ genres = [], places, restaurants = [] } = {}) => ({
    genres: genres.map(({ slug }) => ({ genre: slug })),
    places: placeEntries(places),
    restaurants: restaurants.map((restaurant) => ({ restaurant })),
});

// Keywords reach all Japan, nearest first, so that a name is found outside the radius too.
const filtersFor = ({ q, genre }) => {
    if (q) return { q, reach: "anywhere" };
    return genre ? { genres: [genre] } : {};
};

export const useSearch = () => {
    const { navigate } = useNavigation();
    const { q, settled, bar } = useSearchText();
    const suggestions = useSuggestions({ q: settled, ...useViewpoint() });
    const popular = usePlaces("");
    const { entries: recent } = useRecentSearches();

    const groups = q
        ? suggestedGroups(suggestions.data)
        : { recent, popularAreas: placeEntries(popular.data?.items).slice(0, POPULAR_SHOWN) };

    const open = (entry) => {
        Keyboard.dismiss();
        rememberSearch(entry);
        if (entry.restaurant) return navigate("Restaurant", { restaurantId: entry.restaurant.id });
        if (entry.place) chooseArea(entry.place);
        startSearch(filtersFor(entry));
        navigate("Results");
    };

    return {
        q,
        bar,
        open,
        source: q ? suggestions : popular,
        groups: Object.entries(groups).filter(([, entries]) => entries.length > 0),
    };
};
