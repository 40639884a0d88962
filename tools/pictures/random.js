import alea from "alea";
import { createNoise2D } from "simplex-noise";

let next = alea("start");

/** Each picture seeds with its own name, so changing one leaves the others as they were. */
export const seed = (name) => {
    next = alea(name);
};

export const between = (low, high) => low + (high - low) * next();
export const jitter = (reach) => between(-reach, reach);
export const pick = (choices) => choices[Math.floor(between(0, choices.length))];
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const noise = createNoise2D(alea("noise"));

/** Layered noise, from about -1 to 1, whose largest patches are `size` across. */
export const clouds = (x, y, size) =>
    0.62 * noise(x / size, y / size) +
    0.32 * noise((x * 2.3) / size + 9, (y * 2.3) / size) +
    0.18 * noise((x * 5.1) / size, (y * 5.1) / size + 9);
