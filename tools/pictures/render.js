import sharp from "sharp";
import { seed } from "./random.js";
import { light } from "./relief/light.js";
import { createSurface, Pen } from "./relief/pen.js";

const [WIDTH, HEIGHT] = [1200, 800];
// Dishes are drawn larger and scaled down, which smooths their edges.
const ZOOM = 1.5;

const renderDish = ({ table, view = [0, 0], draw }) => {
    const surface = createSurface(WIDTH * ZOOM, HEIGHT * ZOOM);
    const { width, height } = surface;
    const pen = new Pen(surface, width / 2, height / 2, 0, ZOOM);
    pen.shape({ w: WIDTH, tall: 0, gloss: 0.1, paint: table });
    draw(pen.at(...view));
    return sharp(light(surface, ZOOM), { raw: { width, height, channels: 3 } }).resize(WIDTH);
};

const renderRoom = ({ draw }) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${draw()}</svg>`,
        ),
    );

export const render = (picture) => {
    seed(picture.name);
    const image = picture.kind === "food" ? renderDish(picture) : renderRoom(picture);
    return image.jpeg({ quality: 73, mozjpeg: true });
};
