// A paint is a hex colour, or a function from a spot on a surface to a paint or to [r, g, b].
// A spot has x and y from its shape's centre, u and v (the same, from -1 to 1), `out` (0 at the
// centre, 1 at the edge), and p and q, which are x and y shifted at random for use with noise.
import { clouds, noise } from "../random.js";

const parsed = new Map();

export const rgb = (paint, spot) => {
    if (typeof paint === "function") return rgb(paint(spot), spot);
    if (typeof paint !== "string") return paint;
    if (!parsed.has(paint))
        parsed.set(
            paint,
            [...Buffer.from(paint.slice(1), "hex")].map((byte) => byte / 255),
        );
    return parsed.get(paint);
};

export const clamp = (value) => Math.min(1, Math.max(0, value));

export const ease = (from, to, value) => {
    const share = clamp((value - from) / (to - from));
    return share * share * (3 - 2 * share);
};

const mix = (under, over, share, spot) => {
    if (share <= 0) return rgb(under, spot);
    if (share >= 1) return rgb(over, spot);
    const a = rgb(under, spot);
    const b = rgb(over, spot);
    return [
        a[0] + (b[0] - a[0]) * share,
        a[1] + (b[1] - a[1]) * share,
        a[2] + (b[2] - a[2]) * share,
    ];
};

export const layered = (under, over, where) => (spot) => mix(under, over, where(spot), spot);

export const ramp = (paints, where) => (spot) => {
    const place = clamp(where(spot)) * (paints.length - 1);
    const index = Math.floor(place);
    return mix(paints[index], paints[index + 1], place - index, spot);
};

export const mottled = (size, ...paints) =>
    ramp(paints, ({ p, q }) => 0.5 + 0.6 * clouds(p, q, size));

export const ringed = (...paints) =>
    ramp(paints, ({ out, p, q }) => out + 0.04 * noise(p / 16, q / 16));

export const edged = (inner, rim, from) =>
    layered(inner, rim, ({ out }) => ease(from - 0.03, from + 0.03, out));

export const charred = (paint, amount = 0.3, size = 34) =>
    ramp([paint, "#8a4214", "#2c1408"], ({ p, q }) => (clouds(p, q, size) - 0.6 + amount) * 1.3);

export const striped = (paint, line, gap, { slant = 0, width = 0.25, strength = 0.8 } = {}) =>
    layered(paint, line, ({ p, q }) => {
        const wave = Math.sin(((p + q * slant) / gap + 0.16 * noise(p / 50, q / 50)) * 2 * Math.PI);
        return strength * ease(1 - width * 2, 1, wave + 0.12 * noise(p / 8, q / 8));
    });

export const marbled = (lean, fat, richness) =>
    layered(
        lean,
        fat,
        ({ p, q }) => 0.85 * ease(richness, 0, Math.abs(clouds(p + q * 0.6, q * 0.45, 30))),
    );

export const spoked = (paint, line, count, width = 0.1) =>
    layered(paint, line, ({ u, v }) => ease(1 - width, 1, Math.cos(Math.atan2(v, u) * count)));
