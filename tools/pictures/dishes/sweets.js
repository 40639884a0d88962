import { row } from "../parts/arrange.js";
import { skewer } from "../parts/meat.js";
import { greenTea } from "../parts/sides.js";
import { MOSS } from "../parts/tables.js";
import { BLACK, platter } from "../parts/tableware.js";

export const dango = {
    genres: "sweets cafe",
    table: MOSS,
    view: [-40, 0, -12, 1.35],
    draw: (pen) => {
        row(platter(pen, 310, 200, BLACK).at(-20, 0), 3, 0, 118).forEach((stick) =>
            skewer(stick, 3, (place, i) =>
                place.shape({ w: 54, tall: 46, paint: ["#f5a8b8", "#fbf6ea", "#9cbc64"][i] }),
            ),
        );
        greenTea(pen.at(395, 60));
    },
};
