import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { createTestApi } from "./api.js";
import { createPhone, LOOPBACK, serveWebApp, watchForFaults } from "./webApp.js";

export { expect };

export const test = base.extend({
    webApp: [
        async ({}, provide) => {
            const webApp = await serveWebApp();
            await provide(webApp);
            await webApp.close();
        },
        { scope: "worker" },
    ],

    // Each test has the real server, on an empty database of its own.
    api: async ({}, provide) => {
        const api = createTestApi({ logger: { level: "error" } });
        await provide({ ...api, url: await api.app.listen(LOOPBACK) });
        await api.close();
    },

    // openApp("/bookings", { as: diner }) opens the app on a new phone. The test fails if the app
    // throws, or contacts any host but ours.
    openApp: async ({ browser, webApp, api }, provide) => {
        const phones = [];
        const faults = [];
        await provide(async (path = "/", options) => {
            const phone = await createPhone({ browser, webApp, api }, options);
            phones.push(phone);
            watchForFaults(phone, [webApp.url, api.url], faults);
            const page = await phone.newPage();
            await page.goto(path);
            return page;
        });
        await Promise.all(phones.map((phone) => phone.close()));
        expect(faults).toEqual([]);
    },
});

// Covered screens stay in the page, hidden, so these look only at what can be seen.
export const button = (page, name) => page.getByRole("button", { name, exact: true });

export const field = (page, name) =>
    page.getByLabel(name, { exact: true }).filter({ visible: true });

export const text = (page, words) =>
    page.getByText(words, { exact: true }).filter({ visible: true });

export const tab = (page, name) => page.getByRole("tab", { name });

// Cuts the phone off from the API only, so that the app itself can still be restarted.
// Returns the function that reconnects it.
export const disconnect = async (page, api) => {
    const pattern = `${api.url}/**`;
    await page.context().route(pattern, (route) => route.abort("internetdisconnected"));
    return () => page.context().unroute(pattern);
};

export const expectAccessible = async (page) => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
    expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
        [],
    );
};
