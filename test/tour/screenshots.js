// npm run screenshots [-- filter] writes screenshots/LANGUAGE-WIDTH/SCENE[.STATE].PAGE.jpg.
// The filter is a pattern for "LANGUAGE/SCENE[.STATE]"; "readme" redraws the README's pictures.
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { LANGUAGES } from "@soraseki/domain/languages.js";
import { expectAccessible } from "../support/browser.js";
import buildWebApp from "../support/buildWebApp.js";
import { launchOptions } from "../support/chromium.js";
import { serveWebApp } from "../support/webApp.js";
import { createServers } from "./databases.js";
import { flawsOn } from "./flaws.js";
import { createGuide, inTourOrder, NETWORKS, SIZES } from "./guide.js";
import { pagesOf } from "./pages.js";
import { writeReadmePictures } from "./readmePictures.js";
import { SCENES } from "./scenes/index.js";

const FOLDER = join(import.meta.dirname, "../../screenshots");

const inEveryState = (scene) => {
    const { route, name, data, loads } = scene;
    if (data !== "demo") return [scene];
    const inState = (state, change) => ({ ...scene, name: `${name}.${state}`, ...change });
    const networks = loads && name === route ? Object.keys(NETWORKS) : [];
    return [
        scene,
        inState("large", { large: true }),
        ...(loads ? [inState("long", { data: "long" })] : []),
        ...networks.map((network) => inState(network, { network })),
    ];
};

const report = (title, problem) => {
    console.error(`${title}: ${problem}`);
    process.exitCode = 1;
};

const photograph = async (guide, scene) => {
    const phone = await guide.show(scene, SIZES.phone);
    const { page, settle } = phone;
    // axe is slow, and language and text size change no role or colour.
    if (scene.language === "en" && !scene.large)
        await expectAccessible(page).catch(({ message }) => report(scene.name, message));
    for (const size of scene.large ? [SIZES.phone] : Object.values(SIZES)) {
        const file = `${scene.language}-${size.width}/${scene.name}`;
        await page.setViewportSize(size);
        await settle();
        for (const flaw of await flawsOn(page)) report(file, flaw);
        for await (const number of pagesOf(phone))
            await page.screenshot({ path: join(FOLDER, `${file}.${number}.jpg`), quality: 90 });
    }
};

const photographAll = async (guides, filter) => {
    const scenes = LANGUAGES.flatMap((language) =>
        SCENES.flatMap((scene) => inEveryState({ ...scene, language })),
    ).filter(({ language, name }) => filter.test(`${language}/${name}`));
    console.log(`Writing ${scenes.length} scenes to ${FOLDER}`);
    const queue = inTourOrder(scenes).values();
    await Promise.all(
        guides.map(async (guide) => {
            for (const scene of queue)
                await photograph(guide, scene).catch(({ message }) => report(scene.name, message));
            for (const fault of guide.faults) report("The app", fault);
        }),
    );
};

const [filter] = process.argv.slice(2);
await buildWebApp();
const stage = {
    browser: await chromium.launch(launchOptions),
    webApp: await serveWebApp(),
    servers: createServers(),
};
const guides = Array.from({ length: availableParallelism() }, () => createGuide(stage));
try {
    if (filter === "readme") await writeReadmePictures(guides[0]);
    else await photographAll(guides, new RegExp(filter, "i"));
} finally {
    for (const part of Object.values(stage)) await part.close();
}
