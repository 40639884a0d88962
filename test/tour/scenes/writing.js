import { wordsOf } from "../words.js";

// A route's scenes: the screen as it opens, and named variants that each change a part of that.
//   path    the link that opens it
//   as      the test login; none for a guest
//   data    the database (see ../databases.js)
//   steps   what the user does next
//   loads   false if it shows nothing from the server, and so has no loading or failed state
export const scenesOf = (route, screen, variants = {}) => {
    const first = { route, name: route, data: "demo", steps: [], loads: true, ...screen };
    return [
        first,
        ...Object.entries(variants).map(([name, variant]) => ({
            ...first,
            name: `${route}-${name}`,
            ...(Array.isArray(variant) ? { steps: [...first.steps, ...variant] } : variant),
        })),
    ];
};

export const empty = { data: "empty" };

// A step names its control by a translation key, so that it works in both languages, or by a
// pattern where the words are a user's.
const control = async ({ page, language }, name) => {
    const words = name instanceof RegExp ? name : wordsOf(language, name);
    const dialog = page.locator("[aria-modal]").last();
    const scope = (await dialog.count()) ? dialog : page;
    return scope.getByLabel(words).or(scope.getByText(words)).filter({ visible: true });
};

export const tap = (name) => async (phone) => (await control(phone, name)).first().click();

// Searches wait for a pause in the typing.
export const type = (name, text) => async (phone) => {
    await (await control(phone, name)).and(phone.page.locator("input, textarea")).fill(text);
    await phone.page.waitForTimeout(500);
};
