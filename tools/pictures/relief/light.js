import { clamp, ease } from "./paints.js";

const unit = (...vector) => vector.map((part) => part / Math.hypot(...vector));

// One window beyond the top left corner, and a weaker reflection from the right.
const WINDOW = unit(-0.5, -0.55, 0.75);
const GLINT = unit(-0.27, -0.3, 1);
const SECOND_GLINT = unit(0.5, -0.15, 1);
const SHADOW_SLOPE = 1.15;

const blurLines = (source, lines, length, lineStep, step, radius) => {
    const blurred = new Float32Array(source.length);
    for (let line = 0; line < lines; line++) {
        const start = line * lineStep;
        let sum = source[start] * (radius + 1);
        for (let i = 0; i < radius; i++) sum += source[start + i * step];
        for (let i = 0; i < length; i++) {
            sum +=
                source[start + Math.min(length - 1, i + radius) * step] -
                source[start + Math.max(0, i - radius - 1) * step];
            blurred[start + i * step] = sum / (2 * radius + 1);
        }
    }
    return blurred;
};

const blur = (values, { width, height }, reach) => {
    const radius = Math.ceil(reach);
    return blurLines(
        blurLines(values, height, width, width, 1, radius),
        width,
        height,
        1,
        width,
        radius,
    );
};

// Sweeps away from the window, carrying down the height below which a pixel is in shadow.
const castShadows = ({ width, height, heights }, zoom) => {
    const ceiling = Float32Array.from(heights);
    const shadows = new Float32Array(heights.length);
    for (let row = 1; row < height; row++) {
        for (let index = row * width + 1; index < (row + 1) * width; index++) {
            const carried =
                (ceiling[index - 1] + ceiling[index - width]) / 2 - SHADOW_SLOPE * Math.SQRT1_2;
            ceiling[index] = Math.max(heights[index], carried);
            shadows[index] = clamp((carried - heights[index]) / (16 * zoom));
        }
    }
    return shadows;
};

/** Lights a surface and returns its RGB bytes. `zoom` is its pixels to one drawing unit. */
export const light = (surface, zoom) => {
    const { width, height, heights, colours, glosses } = surface;
    const near = blur(heights, surface, 4 * zoom);
    const far = blur(blur(near, surface, 14 * zoom), surface, 14 * zoom);
    const shadows = blur(castShadows(surface, zoom), surface, zoom);
    const bytes = new Uint8ClampedArray(colours.length);
    for (let index = 0; index < heights.length; index++) {
        const here = heights[index];
        const column = index % width;
        const row = (index - column) / width;
        const x =
            (heights[column ? index - 1 : index] -
                heights[column < width - 1 ? index + 1 : index]) /
            2;
        const y =
            (heights[row ? index - width : index] -
                heights[row < height - 1 ? index + width : index]) /
            2;
        const z = 1 / Math.sqrt(x * x + y * y + 1);
        const facing = (towards) => (x * towards[0] + y * towards[1] + towards[2]) * z;
        const open =
            1 /
            (1 +
                (Math.max(0, near[index] - here) * 0.085 + Math.max(0, far[index] - here) * 0.03) /
                    zoom);
        const lit = 1 - 0.85 * shadows[index];
        const vignette = 1.05 - 0.62 * ((column / width - 0.45) ** 2 + (row / height - 0.44) ** 2);
        const brightness =
            (0.42 * (0.55 + 0.45 * z) + 0.76 * lit * clamp(facing(WINDOW) * 0.9 + 0.1)) *
            open *
            vignette;
        const gloss = glosses[index];
        const glint = facing(GLINT);
        const shine =
            gloss *
            open *
            lit *
            (0.5 * gloss * ease(0.972, 0.996, glint) +
                0.035 * ease(0.88, 1, glint) +
                0.1 * gloss * ease(0.975, 1, facing(SECOND_GLINT)));
        for (let channel = 0; channel < 3; channel++) {
            const colour = colours[index * 3 + channel] ** 2;
            // Light bounces about inside food, so its shadows are warm and saturated, never grey.
            const glow = Math.max(0, 1 - brightness) * colour * (0.36 - channel * 0.075);
            bytes[index * 3 + channel] =
                255 * Math.sqrt(colour * (brightness + glow) + shine * (1 - colour * 0.6));
        }
    }
    return bytes;
};
