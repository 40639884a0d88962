import path from "node:path";
import sharp from "sharp";
import { markSvg } from "./mark.js";
import { meshSvg } from "./mesh.js";

const MARKS = {
    "app/src/assets/icon.png": { size: 1024, scale: 0.68, cornerRadius: 0 },
    // Android may mask everything outside a circle 66/108 of the width.
    "app/src/assets/adaptive-icon.png": { size: 1024, scale: 0.48 },
    "app/src/assets/splash-icon.png": { size: 1024, scale: 0.8 },
    "app/src/assets/notification-icon.png": { size: 96, scale: 0.95 },
    "app/src/assets/logo.png": { size: 384, scale: 1 },
    "dev/favicon.png": { size: 96, scale: 0.76, cornerRadius: 22 },
};

const inProject = (file) => path.join(import.meta.dirname, "../..", file);

for (const [file, mark] of Object.entries(MARKS)) {
    await sharp(Buffer.from(markSvg(mark)))
        // The App Store refuses an icon that has an alpha channel.
        .flatten(mark.cornerRadius === 0)
        .png({ compressionLevel: 9, adaptiveFiltering: true })
        .toFile(inProject(file));
}

await sharp(Buffer.from(meshSvg()))
    .jpeg({ quality: 93, chromaSubsampling: "4:4:4" })
    .toFile(inProject("app/src/assets/mesh.jpg"));
