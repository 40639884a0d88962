import { listAlternatives } from "./alternativeActions.js";
import { listRestaurants, showHome, suggestRestaurants } from "./listActions.js";
import { showMap } from "./mapActions.js";
import { createReader } from "./reader.js";

export default createReader({
    listAlternatives,
    listRestaurants,
    showHome,
    showMap,
    suggestRestaurants,
});
