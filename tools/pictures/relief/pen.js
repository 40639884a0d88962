import { between, clouds, noise, times } from "../random.js";
import { clamp, rgb } from "./paints.js";

/** A table seen from above: each pixel has a height, a colour and a gloss. */
export const createSurface = (width, height) => ({
    width,
    height,
    heights: new Float32Array(width * height),
    colours: new Float32Array(width * height * 3),
    glosses: new Float32Array(width * height),
});

const within = (value, size) => Math.min(size - 1, Math.max(0, Math.round(value)));

/**
 * Puts solid things on a surface, around its own origin. They rest on what is already there, unless
 * given a `lift` above the pen's own level, where they cut into their neighbours as a heap does.
 */
export class Pen {
    constructor(surface, x, y, angle, scale) {
        Object.assign(this, { surface, x, y, angle, scale });
        this.cos = Math.cos(angle);
        this.sin = Math.sin(angle);
        this.level = this.#groundAt(0, 0);
    }

    /** A pen standing on top of whatever lies at (x, y), turned by `degrees`. */
    at(x, y, degrees = 0, scale = 1) {
        return new Pen(
            this.surface,
            ...this.#toPixel(x, y),
            this.angle + (degrees * Math.PI) / 180,
            this.scale * scale,
        );
    }

    /** Like `at`, but on this pen's level. */
    beside(...place) {
        return Object.assign(this.at(...place), { level: this.level });
    }

    /** A rounded solid with half-sizes w and h. `square` runs from 2 (an oval) up to a box. */
    shape({
        w,
        h = w,
        square = 2,
        taper = 0,
        bend = 0,
        rough = 0,
        ragged = 45,
        tall = 10,
        bevel = Math.min(w, h),
        relief,
        trim,
        paint,
        bump = 0,
        grain = 10,
        gloss = 0.4,
        opacity = 1,
        lift,
    }) {
        const { heights } = this.surface;
        const feet = times(9, (i) =>
            this.#groundAt(((i % 3) - 1) * w * 0.45, (Math.floor(i / 3) - 1) * h * 0.45),
        );
        const base = lift == null ? feet.sort((a, b) => a - b)[4] : this.level + lift * this.scale;
        const margin = rough * 1.2 + 2;
        this.#eachSpot(
            w + margin,
            h * (1 + Math.abs(taper)) + Math.abs(bend) + margin,
            (spot, index) => {
                const u = (spot.u = spot.x / w);
                const girth = h * Math.max(0.01, 1 + taper * u);
                const v = (spot.v = (spot.y - bend * u * u) / girth);
                const out =
                    (square === 2
                        ? Math.sqrt(u * u + v * v)
                        : (Math.abs(u) ** square + Math.abs(v) ** square) ** (1 / square)) || 1e-6;
                const steepness =
                    w === girth && square === 2
                        ? 1 / w
                        : Math.hypot(
                              Math.abs(u / out) ** (square - 1) / w,
                              Math.abs(v / out) ** (square - 1) / girth,
                          ) || 1 / h;
                const wobble = rough && rough * clouds(spot.p, spot.q, ragged);
                const inset =
                    Math.min((1 - out) / steepness, trim ? trim(spot) : Infinity) + wobble;
                if (inset <= 0) return;
                spot.out = out - wobble * steepness;
                const dome = Math.sqrt(1 - (1 - clamp(inset / bevel)) ** 2);
                const rise =
                    tall * dome +
                    (relief ? relief(spot) : 0) +
                    (bump && bump * clouds(spot.q, spot.p, grain));
                const top = base + rise * this.scale;
                if (lift != null && top < heights[index]) return;
                const cover = clamp(inset * this.scale);
                heights[index] += (top - heights[index]) * cover;
                this.#tint(index, rgb(paint, spot), gloss, cover * opacity);
            },
        );
        return this;
    }

    /** A noodle, stalk or drizzle along `path`, a function from 0–1 to [x, y]. */
    strand(path, { radius, paint, gloss = 0.6, lift }) {
        const { heights, width, height } = this.surface;
        const knots = times(41, (i) => path(i / 40));
        const length = knots
            .slice(1)
            .reduce((sum, [x, y], i) => sum + Math.hypot(x - knots[i][0], y - knots[i][1]), 0);
        const steps = Math.ceil(length * this.scale * 1.2);
        const levels = times(steps + 1, (i) =>
            lift == null
                ? this.#groundAt(...path(i / steps))
                : this.level + (lift * Math.sin((i / steps) * Math.PI) - radius) * this.scale,
        );
        if (lift == null) {
            for (let i = 1; i <= steps; i++) levels[i] += (levels[i - 1] - levels[i]) * 0.92;
            for (let i = steps - 1; i >= 0; i--) levels[i] += (levels[i + 1] - levels[i]) * 0.92;
        }
        const reach = radius * this.scale;
        const colour = rgb(paint);
        levels.forEach((level, step) => {
            const [x, y] = this.#toPixel(...path(step / steps));
            for (let row = within(y - reach, height); row <= within(y + reach, height); row++) {
                for (
                    let column = within(x - reach, width);
                    column <= within(x + reach, width);
                    column++
                ) {
                    const top =
                        level +
                        reach * 0.6 +
                        Math.sqrt(reach ** 2 - (column - x) ** 2 - (row - y) ** 2);
                    const index = row * width + column;
                    if (!(top > heights[index])) continue;
                    heights[index] = top;
                    this.#tint(index, colour, gloss, 1);
                }
            }
        });
    }

    /** Liquid up to `depth` above the pen. Things show through it down to about `clarity`. */
    pour({ radius, depth = 3, clarity = 0.5, paint, ripple = 0.5 }) {
        const { heights } = this.surface;
        this.#eachSpot(radius, radius, (spot, index) => {
            spot.out = Math.hypot(spot.x, spot.y) / radius;
            const top =
                this.level + (depth + ripple * noise(spot.p / 26, spot.q / 26)) * this.scale;
            const sunk = (top - heights[index]) / this.scale;
            if (spot.out > 1 || sunk <= 0) return;
            heights[index] = top;
            this.#tint(index, rgb(paint, spot), 1, 1 - Math.exp(-sunk / clarity));
        });
        return this;
    }

    #toPixel(x, y) {
        return [
            this.x + (x * this.cos - y * this.sin) * this.scale,
            this.y + (x * this.sin + y * this.cos) * this.scale,
        ];
    }

    #groundAt(x, y) {
        const { heights, width, height } = this.surface;
        const [column, row] = this.#toPixel(x, y);
        return heights[within(row, height) * width + within(column, width)];
    }

    #eachSpot(w, h, visit) {
        const { surface, x, y, cos, sin, scale } = this;
        const across = (Math.abs(cos) * w + Math.abs(sin) * h) * scale;
        const down = (Math.abs(sin) * w + Math.abs(cos) * h) * scale;
        const [shiftP, shiftQ] = [between(2000, 9000), between(2000, 9000)];
        const spot = { x: 0.5, y: 0.5, u: 0.5, v: 0.5, p: 0.5, q: 0.5, out: 0.5 };
        const [left, right] = [
            within(x - across, surface.width),
            within(x + across, surface.width),
        ];
        for (
            let row = within(y - down, surface.height);
            row <= within(y + down, surface.height);
            row++
        ) {
            for (let column = left; column <= right; column++) {
                spot.x = ((column - x) * cos + (row - y) * sin) / scale;
                spot.y = ((row - y) * cos - (column - x) * sin) / scale;
                if (Math.abs(spot.x) > w || Math.abs(spot.y) > h) continue;
                spot.p = spot.x + shiftP;
                spot.q = spot.y + shiftQ;
                visit(spot, row * surface.width + column);
            }
        }
    }

    #tint(index, colour, gloss, share) {
        const { colours, glosses } = this.surface;
        for (let channel = 0; channel < 3; channel++) {
            colours[index * 3 + channel] +=
                (colour[channel] - colours[index * 3 + channel]) * share;
        }
        glosses[index] += (gloss - glosses[index]) * share;
    }
}
