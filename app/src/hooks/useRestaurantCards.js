import { useNavigation } from "@react-navigation/native";
import { bookableWindow } from "@soraseki/domain/bookable.js";
import { diningDayOf, MINUTE } from "@soraseki/domain/time.js";
import { useNow } from "../stores/clock";
import { useFilters } from "../stores/filters";
import { useBookmarks } from "./useBookmarks";

// Slots start on the minute, so a list need not render more often than that.
const earliestStart = (now) => Math.ceil(bookableWindow(now).earliest / MINUTE) * MINUTE;

// Gives the function from a restaurant to the props of its RestaurantCard.
export const useRestaurantCards = () => {
    const navigation = useNavigation();
    const { isSaved, toggle } = useBookmarks();
    const { party } = useFilters();
    const earliest = useNow(earliestStart);

    return (restaurant) => ({
        restaurant,
        times: restaurant.nextSlots?.filter(({ start }) => Date.parse(start) >= earliest),
        saved: isSaved(restaurant.id),
        onToggleSaved: () => toggle(restaurant),
        onPress: () =>
            navigation.navigate("Restaurant", { restaurantId: restaurant.id, fromSearch: true }),
        onPickTime: (slot) =>
            navigation.navigate("Booking", {
                restaurantId: restaurant.id,
                slotId: slot.id,
                date: diningDayOf(Date.parse(slot.start)),
                party,
            }),
    });
};
