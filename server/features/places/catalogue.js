import { readFileSync } from "node:fs";
import { PREFECTURES } from "./prefectures.js";

// The list and its indexes are built on first use, so that they add nothing to a server's start.
export const lazily = (build) => {
    let built;
    return () => (built ??= build());
};

const placeOf = ([id, name, nameLatin, prefecture, lat, lng, aliases, line]) => ({
    id,
    kind: id.split("-")[0],
    name,
    nameLatin,
    prefecture,
    prefectureLatin: PREFECTURES.get(prefecture),
    lat,
    lng,
    aliases,
    line,
});

// `places` has the busiest first.
export const catalogue = lazily(() => {
    const file = JSON.parse(readFileSync(new URL("places.generated.json", import.meta.url)));
    const places = file.places.map(placeOf);
    return { places, featured: file.featured.map((id) => places.find((place) => place.id === id)) };
});
