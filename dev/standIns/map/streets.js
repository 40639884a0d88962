// There is no street data here. Each station's quarter gets an invented grid of blocks, which
// gives a close view its sense of scale and of movement.
import { fill, outline, stroke } from "./pen";
import { QUARTERS } from "./shapes";

const FIRST_ZOOM = 12.8;

// In the base map's units of about 4 m.
const BLOCK = { long: 30, short: 19 };

const ROAD = "#FFFFFF";
const [PARK, SHOPS, HOUSES] = ["#D8EAD3", "#F3EEE4", "#ECEDEF"];

// The same number from 0 to 1 for the same block, every time.
const chanceOf = (column, row, seed) =>
    Math.abs(Math.sin(column * 12.9 + row * 78.2 + seed) * 43758) % 1;

const colourOf = (chance) => {
    if (chance < 0.035) return PARK;
    return chance < 0.25 ? SHOPS : HOUSES;
};

const drawBlocks = (pen, { points: [first, second], box: extent }, { box, toScreen, scale }) => {
    const angle = Math.atan2(second.y - first.y, second.x - first.x);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const middle = extent.getCenter();
    const reach = middle.distanceTo(extent.max);
    const [columns, rows] = [BLOCK.long, BLOCK.short].map((side) => Math.ceil(reach / side));
    const nearby = box.pad(BLOCK.long / box.getSize().x);

    pen.translate(...toScreen(middle));
    pen.rotate(angle);
    pen.scale(scale, scale);
    for (let column = -columns; column <= columns; column += 1) {
        for (let row = -rows; row <= rows; row += 1) {
            const [x, y] = [column * BLOCK.long, row * BLOCK.short];
            if (!nearby.contains(middle.add([x * cos - y * sin, x * sin + y * cos]))) continue;
            const [left, top] = [column % 3 ? 1.8 : 3.4, row % 4 ? 1.8 : 3.4];
            pen.fillStyle = colourOf(chanceOf(column, row, first.x));
            pen.fillRect(
                x - BLOCK.long / 2 + left,
                y - BLOCK.short / 2 + top,
                BLOCK.long - left,
                BLOCK.short - top,
            );
        }
    }
};

export const drawStreets = (pen, scene) => {
    if (scene.zoom < FIRST_ZOOM) return;
    for (const quarter of scene.inSight(QUARTERS)) {
        pen.save();
        pen.globalAlpha = Math.min(1, scene.zoom - FIRST_ZOOM);
        pen.beginPath();
        outline(pen, quarter.points.map(scene.toScreen));
        fill(pen, ROAD);
        pen.save();
        pen.clip();
        drawBlocks(pen, quarter, scene);
        pen.restore();
        stroke(pen, ROAD, 6 * scene.scale);
        pen.restore();
    }
};
