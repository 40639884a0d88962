import { bounds } from "leaflet";
import { drawRailways, drawStations, drawWater } from "./features";
import { UNIT_ZOOM } from "./shapes";
import { drawStreets } from "./streets";

const CREDIT = "© OpenStreetMap contributors · 駅データ.jp · Streets are illustrative";

// In pixels: a name whose station is just out of sight may still reach in.
const MARGIN = [80, 80];

const sceneOf = (map) => {
    const zoom = map.getZoom();
    const scale = map.getZoomScale(zoom, UNIT_ZOOM);
    const { min, max } = map.getPixelBounds();
    const box = bounds(min.subtract(MARGIN).divideBy(scale), max.add(MARGIN).divideBy(scale));
    return {
        zoom,
        scale,
        box,
        inSight: (shapes) => shapes.filter((shape) => box.intersects(shape.box)),
        toScreen: ({ x, y }) => [x * scale - min.x, y * scale - min.y],
    };
};

// Draws the offline base map on a canvas behind Leaflet's panes, sharp at any zoom.
export const addBasemap = (map, canvas) => {
    const pen = canvas.getContext("2d");
    const draw = () => {
        const { x: width, y: height } = map.getSize().multiplyBy(devicePixelRatio);
        Object.assign(canvas, { width, height });
        pen.scale(devicePixelRatio, devicePixelRatio);
        Object.assign(pen, { lineJoin: "round", lineCap: "round", textAlign: "center" });
        const scene = sceneOf(map);
        for (const drawLayer of [drawStreets, drawWater, drawRailways, drawStations])
            drawLayer(pen, scene);
    };
    map.on("move resize", draw).attributionControl.addAttribution(CREDIT);
    draw();
};
