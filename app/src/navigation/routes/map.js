import MapSearch from "../../screens/guest/MapSearch";

export default {
    Map: { screen: MapSearch, path: "map" },
};
