import assert from "node:assert/strict";
import { disconnect } from "../support/browser.js";
import { createPhone, watchForFaults } from "../support/webApp.js";
import { enlargeText } from "./largeText.js";

export const SIZES = {
    phone: { width: 390, height: 844 },
    small: { width: 320, height: 640 },
    tablet: { width: 820, height: 1100 },
};

// How each state of the network is brought about.
export const NETWORKS = {
    loading: ({ page, api }) => page.route(`${api.url}/**`, () => {}),
    error: ({ page, api }) =>
        page.route(`${api.url}/**`, (route) => route.fulfill({ status: 400, json: {} })),
    // The phone has been online before, so it holds its offline copy.
    offline: async ({ page, api, settle }) => {
        await page.goto("/");
        await settle();
        await disconnect(page, api);
    },
};

const isDrawn = (mayBeLoading) => {
    const isSeen = (element) => {
        const { top, bottom, left } = element.getBoundingClientRect();
        return (
            element.checkVisibility({ visibilityProperty: true }) &&
            bottom > 0 &&
            top < innerHeight &&
            left < innerWidth
        );
    };
    const spinners = document.querySelectorAll("[role=progressbar]:not([aria-valuenow])");
    return (
        document.body.innerText !== "" &&
        (mayBeLoading || ![...spinners].some(isSeen)) &&
        [...document.images].every((image) => image.complete || !isSeen(image)) &&
        document.getAnimations().every(({ playState }) => playState !== "running")
    );
};

const twoFrames = () =>
    new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

// Gives the function that waits until the page has nothing more to fetch or draw.
const settler = (page, mayBeLoading) => {
    const underWay = new Set();
    page.on("request", (request) => {
        if (request.isNavigationRequest()) underWay.clear();
        underWay.add(request);
    });
    for (const end of ["requestfinished", "requestfailed"])
        page.on(end, (request) => underWay.delete(request));
    const isQuiet = async () =>
        (await page.evaluate(isDrawn, mayBeLoading)) && (mayBeLoading || underWay.size === 0);
    return async () => {
        do {
            await page.waitForFunction(isDrawn, mayBeLoading);
            await page.evaluate(twoFrames);
        } while (!(await isQuiet()));
    };
};

const forgetLastScene = () => {
    for (const store of ["filters", "recentSearches", "reportDrafts"])
        localStorage.removeItem(`soraseki.${store}`);
};

const phoneFor = ({ data, as, language, network, large }) =>
    [language, data, network, large, as].join();

// Scenes that can share a phone come together, since the app starts faster the second time.
export const inTourOrder = (scenes) =>
    scenes.toSorted((a, b) => phoneFor(a).localeCompare(phoneFor(b)));

// Shows scenes one at a time. It keeps its phone for as long as they suit it.
export const createGuide = ({ browser, webApp, servers }) => {
    const faults = [];
    let phone;

    const takePhone = async (scene) => {
        const { data, as, language, network, large } = scene;
        const kind = phoneFor(scene);
        if (phone?.kind === kind) return;
        await phone?.context.close();
        const api = await servers.get(data);
        const context = await createPhone(
            { browser, webApp, api },
            { as: api.accounts[as], language, isMobile: large },
        );
        watchForFaults(context, [webApp.url, api.url], faults);
        const page = await context.newPage();
        page.setDefaultTimeout(15_000);
        await page.addInitScript(forgetLastScene);
        if (large) await page.addInitScript(enlargeText);
        phone = {
            kind,
            context,
            page,
            api,
            language,
            settle: settler(page, network === "loading"),
        };
        await NETWORKS[network]?.(phone);
    };

    return {
        faults,
        show: async (scene, size) => {
            await takePhone(scene);
            await phone.page.setViewportSize(size);
            await phone.page.goto(scene.path);
            await phone.settle();
            // The app answers a link that it does not know with Home.
            assert.equal(new URL(phone.page.url()).pathname, scene.path.split("?")[0]);
            for (const step of scene.steps) {
                await step(phone);
                await phone.settle();
            }
            return phone;
        },
        close: () => phone?.context.close(),
    };
};
