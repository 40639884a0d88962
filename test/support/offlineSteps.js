import { disconnect, expect } from "./browser.js";

export const storedCopy = (page) =>
    page.evaluate(() =>
        Object.entries(localStorage)
            .filter(([key]) => key.startsWith("soraseki.offline"))
            .join(),
    );

export const expectKept = (page, words) => expect.poll(() => storedCopy(page)).toContain(words);

// A cold start with no network. Returns the function that reconnects the phone.
export const restartOffline = async (page, api, path) => {
    const reconnect = await disconnect(page, api);
    await page.goto(path);
    return reconnect;
};
