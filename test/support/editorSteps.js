// A manager's steps. Each starts and ends on the dashboard, unless it says otherwise.
import { button, expect, field, text } from "./browser.js";
import { jpeg } from "./pictures.js";

// A settings row, whose name goes on past its title.
export const row = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });

// A slow line. Gives the function that waits for the request and hands over its route.
export const holdNextRequest = async (page, url) => {
    let held;
    await page.route(url, (route) => (held = route), { times: 1 });
    return async () => {
        await expect.poll(() => Boolean(held)).toBe(true);
        return held;
    };
};

const expectDashboard = (page) =>
    expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();

// On the new restaurant's form.
const fillProfile = async (page, { name }) => {
    await field(page, "Restaurant name").fill(name);
    await button(page, "Choose genres").click();
    await page.getByRole("checkbox", { name: "Ramen", exact: true }).click();
    await button(page, "Done").click();
    await page.getByRole("radio", { name: "¥3,000" }).click();
    await field(page, "Phone").fill("03-1234-5678");
    await field(page, "Address").fill("東京都新宿区西新宿1丁目");
    await button(page, "Find a station").click();
    await page.getByRole("dialog").getByRole("textbox").fill("Shinjuku");
    await row(page, "Shinjuku Station").first().click();
    await expect(page.getByRole("radio", { name: "Shinjuku", exact: true })).toBeChecked();
    await field(page, "Online booking").click();
    await field(page, "Instant booking").click();
};

// A manager's first restaurant, as a draft that books instantly.
export const addRestaurant = async (page, profile) => {
    await button(page, "Add your restaurant").click();
    await fillProfile(page, profile);
    await button(page, "Save draft").click();
    await expectDashboard(page);
};

// "Dinner only" is 17:00 to 23:00 every day.
export const setHours = async (page) => {
    await button(page, "Next: set opening hours").click();
    await row(page, "Dinner only").click();
    await button(page, "Save").click();
    await expectDashboard(page);
};

// On any screen with a `picker` button. `contents` holds each file's bytes.
export const pickPhotos = async (page, contents, picker = button(page, "Add photos")) => {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), picker.click()]);
    await chooser.setFiles(
        contents.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
    );
};

export const addPhoto = async (page) => {
    await row(page, "Photos").click();
    await pickPhotos(page, [await jpeg()]);
    await expect(text(page, "1 of 50 photos")).toBeVisible();
    await expect(button(page, "Leave this photo out")).toBeHidden();
    await button(page, "Back").click();
};

// Takes the weekly pattern that is suggested from the hours.
export const openSlots = async (page) => {
    await row(page, "Slot calendar").click();
    await button(page, "Set up weekly pattern").click();
    await field(page, "Seats in the room").fill("24");
    await button(page, "Open 90 days of slots").click();
    await expect(button(page, "Open 90 days of slots")).toBeHidden();
    await button(page, "Back").click();
};

export const publish = async (page, status = "Live") => {
    await button(page, "Publish").click();
    await expect(text(page, status)).toBeVisible();
};
