import { clouds, noise } from "../random.js";
import { ease, layered, mottled, ramp } from "../relief/paints.js";

const wood = (plank, ...paints) =>
    ramp(paints, ({ p, q }) => {
        const along = p + Math.floor(q / plank) * 700;
        const across = q + 22 * noise(along / 620, q / 170);
        const seam = ease(3, 0, q % plank);
        return (
            0.55 +
            0.36 * clouds(along / 26, across, 26) +
            0.14 * noise(along / 40, across / 1.6) -
            seam
        );
    });

const cloth = (...paints) =>
    ramp(paints, ({ p, q }) => 0.5 + 0.26 * (noise(p / 2, q / 26) + noise(p / 26, q / 2)));

const band = (place) => ease(-0.1, 0.1, Math.sin(place / 15));

export const WALNUT = wood(230, "#24130b", "#4a2a18", "#6d4326");
export const OAK = wood(270, "#6b4020", "#a06c3c", "#c08f58");
export const HINOKI = wood(2400, "#c39a62", "#e0c08e", "#efd9b0");
export const EBONY = wood(300, "#100c0b", "#261d19", "#3d2f27");
export const PAINTED = wood(170, "#5c8f93", "#86b6b4", "#a9cfc8");
export const SLATE = mottled(170, "#1d2126", mottled(5, "#23272c", "#383d43"), "#393f46");
export const STONE = mottled(200, "#a39b8e", mottled(5, "#aaa395", "#c4beb2"), "#c9c3b7");
export const MARBLE = layered(
    "#eeebe6",
    "#b3b0ae",
    ({ p, q }) => 0.55 * ease(0.12, -0.03, Math.abs(clouds(p + q, q * 0.5, 620))),
);
export const LINEN = cloth("#dbd3c3", "#f4efe4");
export const INDIGO = cloth("#15233f", "#304a76");
export const CRIMSON = cloth("#5f1114", "#992622");
export const MOSS = cloth("#39472c", "#66764a");
export const GINGHAM = ramp(
    [LINEN, cloth("#a82420", "#cc4238")],
    ({ p, q }) => (band(p + q * 0.2) + band(q - p * 0.2)) / 2,
);
