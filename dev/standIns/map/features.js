import { fonts, palette } from "@soraseki/app/src/theme";
import { LineUtil, PolyUtil } from "leaflet";
import { fill, outline, stroke } from "./pen";
import { RAILWAYS, STATIONS, WATER } from "./shapes";

const SEA = "#B7DDF3";
const JR_GREY = "#A3ABBD";
const LINE_COLOURS = [
    "#E9B77B",
    "#E59A9A",
    "#8CC3DE",
    "#8FCBAA",
    "#D2BF86",
    "#B7A3DC",
    "#7FCBC4",
    "#E2A0C4",
];

export const drawWater = (pen, { inSight, toScreen, box, scale }) => {
    pen.beginPath();
    for (const shore of inSight(WATER)) {
        if (shore.box.min.distanceTo(shore.box.max) * scale < 3) continue;
        const seen = LineUtil.simplify(PolyUtil.clipPolygon(shore.points, box), 0.4 / scale);
        if (seen.length > 2) outline(pen, seen.map(toScreen));
    }
    fill(pen, SEA);
};

// Only a line's stations are known, so the track is a curve through them.
const curveThrough = (pen, stops) => {
    const handle = (index, length) => {
        const [before, after] = [-1, 1].map((step) => stops[index + step] ?? stops[index]);
        const heading = Math.atan2(after[1] - before[1], after[0] - before[0]);
        const [x, y] = stops[index];
        return [x + Math.cos(heading) * length, y + Math.sin(heading) * length];
    };
    pen.moveTo(...stops[0]);
    stops.slice(1).forEach(([x, y], from) => {
        const length = Math.hypot(x - stops[from][0], y - stops[from][1]) / 3.5;
        pen.bezierCurveTo(...handle(from, length), ...handle(from + 1, -length), x, y);
    });
};

export const drawRailways = (pen, { inSight, toScreen, zoom }) => {
    if (zoom < 6) return;
    const width = Math.max(0.6, (zoom - 8) * 0.38);
    for (const { points, facts } of inSight(RAILWAYS)) {
        const [hue] = facts;
        pen.beginPath();
        curveThrough(pen, points.map(toScreen));
        stroke(pen, hue ? LINE_COLOURS[hue % LINE_COLOURS.length] : JR_GREY, width);
    }
};

const write = (pen, words, x, y, style) => {
    Object.assign(pen, { strokeStyle: palette.bar, lineWidth: 3, ...style });
    pen.strokeText(words, x, y);
    pen.fillText(words, x, y);
};

export const drawStations = (pen, { inSight, toScreen, zoom }) => {
    const size = Math.min(7, Math.max(2.5, zoom - 9.5));
    const drop = 11 + 2 * size;
    for (const { points, facts } of inSight(STATIONS).reverse()) {
        const [name, nameLatin, firstZoom] = facts;
        const isNamed = zoom >= firstZoom;
        if (!isNamed && zoom < 12.5) continue;
        const [x, y] = toScreen(points[0]);
        pen.beginPath();
        pen.arc(x, y, isNamed ? size : 2.5, 0, 2 * Math.PI);
        fill(pen, palette.white);
        stroke(pen, "#7C86A8", 1.5);
        if (!isNamed) continue;
        write(pen, name, x, y + drop, { font: `11px ${fonts.bold}`, fillStyle: "#56608A" });
        write(pen, nameLatin, x, y + drop + 11, {
            font: `9.5px ${fonts.regular}`,
            fillStyle: "#666B7A",
        });
    }
};
