import { button, expect } from "./browser.js";
import { TOKYO_STATION } from "./givens.js";

export const SHINJUKU = { lat: 35.6896, lng: 139.7006 };

export const kmNorth = (km) => ({ lat: TOKYO_STATION.lat + km / 111.2 });

export const checkbox = (page, name) => page.getByRole("checkbox", { name, exact: true });
export const radio = (page, name) => page.getByRole("radio", { name, exact: true });
export const card = (page, name) => page.getByRole("group", { name, exact: true });
export const timesOn = (page, name) => card(page, name).getByRole("button", { name: /^Book / });

// A list recycles its cards, so their order on screen is not their order in the page.
const namesFromTheTop = (cards) =>
    cards
        .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
        .map(({ ariaLabel }) => ariaLabel);

export const listedNames = (page) => page.getByRole("group").evaluateAll(namesFromTheTop);

export const expectListed = (page, names) => expect.poll(() => listedNames(page)).toEqual(names);

// Opens a chip's sheet on Results, presses `choices`, and goes back to the list.
export const changeChip = async (page, chip, ...choices) => {
    await button(page, chip).click();
    for (const choice of choices) await choice.click();
    await button(page, "Close").click();
};
