import { cutOffSideways } from "./cutOff.js";
import { UNTRANSLATED } from "./words.js";

export const flawsOn = async (page) => {
    const words = await page.locator("body").innerText();
    const labels = await page
        .locator("[aria-label]")
        .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
    const untranslated = [words, ...labels].join("\n").match(UNTRANSLATED) ?? [];
    return [
        ...untranslated.map((key) => `Untranslated: ${key}`),
        ...(await page.evaluate(cutOffSideways)).map((text) => `Cut off: ${text}`),
    ];
};
