import { between, jitter, times } from "../random.js";

const GOLDEN_ANGLE = 2.39996;

export const polar = (radius, angle) => [radius * Math.cos(angle), radius * Math.sin(angle)];

/** Pens spread loosely but evenly over an oval, from its edge inwards, each turned at random. */
export const scatter = (pen, count, w, h = w) =>
    times(count, (i) => {
        const [x, y] = polar(Math.sqrt(1 - (i + 0.5) / count), i * GOLDEN_ANGLE);
        const slack = (count > 15 ? 1 : 0.3) / Math.sqrt(count);
        return pen.beside(
            (x + jitter(slack)) * w,
            (y + jitter(slack)) * h,
            between(0, 360),
            between(0.85, 1.15),
        );
    });

/** Pens round a circle, each pointing outwards. */
export const circle = (pen, count, radius, sweep = 360) =>
    times(count, (i) => pen.beside(0, 0, (i * sweep) / count).beside(radius, 0, jitter(4)));

/** Pens in a line through the middle, (dx, dy) apart. */
export const row = (pen, count, dx, dy = 0, degrees = 0) =>
    times(count, (i) =>
        pen.beside((i - (count - 1) / 2) * dx, (i - (count - 1) / 2) * dy, degrees + jitter(3)),
    );
