import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { SIZES } from "./guide.js";
import { SCENES } from "./scenes/index.js";

const FOLDER = join(import.meta.dirname, "../../docs/images");

const PICTURES = {
    diner: {
        language: "en",
        names: ["Home", "Results-bookNow", "Restaurant", "Booking-chosen", "Coupon"],
    },
    manager: {
        language: "ja",
        names: ["Map", "IncomingBookings", "SlotCalendar", "ManagerDashboard", "AdminQueue"],
    },
};

const GAP = 24;
const { width, height } = SIZES.phone;

const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

const rounded = (screenshot) =>
    sharp(screenshot)
        .composite([{ input: corners, blend: "dest-in" }])
        .toBuffer();

const sideBySide = (screens) =>
    sharp({
        create: {
            width: GAP + screens.length * (width + GAP),
            height: height + 2 * GAP,
            channels: 3,
            background: "#DFE3F0",
        },
    }).composite(
        screens.map((input, turn) => ({ input, left: GAP + turn * (width + GAP), top: GAP })),
    );

export const writeReadmePictures = async (guide) => {
    await mkdir(FOLDER, { recursive: true });
    for (const [file, { language, names }] of Object.entries(PICTURES)) {
        const screens = [];
        for (const wanted of names) {
            const scene = SCENES.find(({ name }) => name === wanted);
            const { page } = await guide.show({ ...scene, language }, SIZES.phone);
            screens.push(await rounded(await page.screenshot()));
        }
        await sideBySide(screens)
            .jpeg({ quality: 88, chromaSubsampling: "4:4:4", mozjpeg: true })
            .toFile(join(FOLDER, `${file}.jpg`));
    }
};
