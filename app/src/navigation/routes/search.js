import AreaPicker from "../../screens/guest/AreaPicker";
import Filters from "../../screens/guest/Filters";
import Home from "../../screens/guest/Home";
import Results from "../../screens/guest/Results";
import Search from "../../screens/guest/Search";

export default {
    Home: { screen: Home, path: "" },
    Search: { screen: Search, path: "search", options: { animation: "fade" } },
    AreaPicker: { screen: AreaPicker, path: "area" },
    Filters: { screen: Filters, path: "filters" },
    Results: { screen: Results, path: "results" },
};
