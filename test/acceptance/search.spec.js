import { everyDay } from "@soraseki/dev/demo/records.js";
import { button, expect, expectAccessible, field, test, text } from "../support/browser.js";
import { checkbox, expectListed, kmNorth, SHINJUKU } from "../support/searchSteps.js";

test("acceptance 2: two genres list both restaurants, and one genre only its own", async ({
    api,
    openApp,
}) => {
    api.given.restaurant({ name: "A", genres: ["italian"] });
    api.given.restaurant({ name: "B", genres: ["ramen"], ...kmNorth(0.3) });
    api.given.restaurant({ name: "C", genres: ["sushi"] });
    const page = await openApp();

    await button(page, "Filters").click();
    await checkbox(page, "Italian").click();
    await checkbox(page, "Ramen").click();
    await expect(button(page, "Show 2 restaurants")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Show 2 restaurants").click();
    await expectListed(page, ["A", "B"]);

    await button(page, "Genre: Italian +1").click();
    await checkbox(page, "Italian").click();
    await button(page, "Show 1 restaurant").click();
    await expectListed(page, ["B"]);
});

test("acceptance 3: a restaurant open 18:00–02:00 is open now at 01:00", async ({
    api,
    openApp,
}) => {
    api.given.restaurant({ name: "Night Owl", hours: everyDay("18:00", "02:00") });
    api.given.restaurant({ name: "Lunch Only", hours: everyDay("11:00", "14:00") });
    await api.travelTo("2027-01-09 01:00");
    const page = await openApp();

    await button(page, "Open now").click();
    await expectListed(page, ["Night Owl"]);
});

test("acceptance 10: with location denied, Near me opens the area picker", async ({
    api,
    openApp,
}) => {
    api.given.restaurant({ name: "Marunouchi Grill" });
    api.given.restaurant({ name: "West Exit Diner", ...SHINJUKU });
    const page = await openApp("/", { place: "denied" });
    await expect(button(page, "Area: Tokyo Station")).toBeVisible();

    await button(page, "Near me").click();
    await expect(text(page, "Location access isn't allowed")).toBeVisible();
    await expectAccessible(page);
    await field(page, "Station or area").fill("ｼﾝｼﾞｭｸ");
    await page.keyboard.press("Enter");
    await expectListed(page, ["West Exit Diner"]);

    await page.goto("/");
    await expect(button(page, "Area: Shinjuku Station")).toBeVisible();
});
