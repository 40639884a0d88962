import Access from "../../screens/guest/Access";
import MapSearch from "../../screens/guest/MapSearch";

export default {
    Map: { screen: MapSearch, path: "map" },
    Access: { screen: Access, path: "restaurants/:restaurantId/access" },
};
