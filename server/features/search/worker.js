import { listAlternatives } from "./alternativeActions.js";
import { listRestaurants, showHome } from "./listActions.js";
import { showMap } from "./mapActions.js";
import { createReader } from "./reader.js";
import { suggest } from "./suggestionActions.js";

export default createReader({
    listAlternatives,
    listRestaurants,
    showHome,
    showMap,
    suggest,
});
