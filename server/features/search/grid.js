// A quadtree over latitude and longitude. A cell's number interleaves the bits of its column and
// row (Z-order), so the places inside any cell are one range of an index.
import { EARTH_RADIUS_METERS, haversineMeters, radians } from "@soraseki/domain/geo.js";

// The finest cells are 2.4 m tall.
const FINEST_ACROSS = 2 ** 24;

const METERS_PER_DEGREE = radians(1) * EARTH_RADIUS_METERS;

// Outweighs any rounding.
const SLACK_METERS = 1;

const columnOf = (lng) => Math.floor(((lng + 180) / 360) * FINEST_ACROSS);
const rowOf = (lat) => Math.floor(((lat + 90) / 360) * FINEST_ACROSS);

// Reading binary digits in base 4 puts a zero between each two.
const SPREAD = Array.from({ length: 2 ** 12 }, (_, bits) => parseInt(bits.toString(2), 4));
const spread = (bits) => SPREAD[bits >> 12] * 2 ** 24 + SPREAD[bits & 0xfff];

// Columns wrap around the date line.
const cellAt = (column, row, level) =>
    spread(column & ((FINEST_ACROSS >> level) - 1)) + 2 * spread(row);

export const placeOf = (lat, lng) => cellAt(columnOf(lng), rowOf(lat), 0);

export const reachesInto = (view, { north, south, east, west }) => {
    const sides = [east >= view.west, west <= view.east];
    const isAbreast = view.west <= view.east ? sides.every(Boolean) : sides.some(Boolean);
    return isAbreast && north >= view.south && south <= view.north;
};

// Covers a box with the finest cells of which no side needs more than `mostAcross`. A place is
// in a cell when `place >> shift` is that cell.
const tile = ({ north, south, east, west }, mostAcross) => {
    const [left, right] = [columnOf(west), columnOf(east < west ? east + 360 : east)];
    const [bottom, top] = [rowOf(south), rowOf(north)];
    let level = 0;
    const across = (first, last) => (last >> level) - (first >> level) + 1;
    while (Math.max(across(left, right), across(bottom, top)) > mostAcross) level += 1;

    const aroundWorld = FINEST_ACROSS >> level;
    const degrees = 360 / aroundWorld;
    const lastColumn = Math.min(right >> level, (left >> level) + aroundWorld - 1);
    const tiles = [];
    for (let row = bottom >> level; row <= top >> level; row += 1) {
        for (let column = left >> level; column <= lastColumn; column += 1) {
            const middle = { lat: (row + 0.5) * degrees - 90, lng: (column + 0.5) * degrees - 180 };
            tiles.push({ cell: cellAt(column, row, level), middle });
        }
    }
    return { tiles, shift: 2 * level, degrees };
};

export const cellsOverBox = (box, mostAcross) => {
    const { tiles, shift, degrees } = tile(box, mostAcross);
    return { cells: tiles.map(({ cell }) => cell), shift, degrees };
};

// Nearest first: the rim, where most places fall outside the circle, is often never reached.
// Cells that lie wholly within `hole` metres are left out.
export const cellsOverCircle = ({ origin: center, meters, hole = 0 }, mostAcross) => {
    const tall = (meters + SLACK_METERS) / METERS_PER_DEGREE;
    const holdsPole = Math.abs(center.lat) + tall >= 90;
    const wide = holdsPole
        ? 180
        : Math.asin(Math.sin(radians(tall)) / Math.cos(radians(center.lat))) / radians(1);
    const box = {
        north: Math.min(center.lat + tall, 90),
        south: Math.max(center.lat - tall, -90),
        east: center.lng + wide,
        west: center.lng - wide,
    };
    const { tiles, shift, degrees } = tile(box, mostAcross);
    const toCorner = degrees * Math.SQRT1_2 * METERS_PER_DEGREE + SLACK_METERS;
    const cells = tiles
        .map(({ cell, middle }) => ({ cell, away: haversineMeters(center, middle) }))
        .filter(({ away }) => away - toCorner <= meters && away + toCorner >= hole)
        .sort((one, other) => one.away - other.away)
        .map(({ cell }) => cell);
    return { cells, shift };
};
