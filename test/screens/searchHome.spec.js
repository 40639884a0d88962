import { button, expect, expectAccessible, field, tab, test, text } from "../support/browser.js";
import { checkbox, expectListed, radio, SHINJUKU } from "../support/searchSteps.js";

const SEARCH_BAR = "Name, dish or station";
const OSAKA = { lat: 34.7025, lng: 135.4959 };
const SEOUL = { lat: 37.5665, lng: 126.978 };

test("Home fills as restaurants are published, and See all reaches past the radius", async ({
    api,
    openApp,
}) => {
    const page = await openApp();
    await button(page, "Go to Account").click();
    api.given.restaurant({ name: "Older" });
    await api.travelTo("2027-01-08 13:00");
    api.given.restaurant({ name: "Newer", trending: true, ...OSAKA });
    await tab(page, "Home").click();
    await expect(button(page, "See all: New")).toBeVisible();
    await expectAccessible(page);

    await button(page, "See all: Trending").click();
    await expectListed(page, ["Newer"]);
    await button(page, "Back").click();
    await button(page, "See all: New").click();
    await expectListed(page, ["Newer", "Older"]);
});

test("a name is found outside the radius, suggestions lead on, and both are kept", async ({
    api,
    openApp,
}) => {
    api.given.restaurant({ name: "炭火まるやま", genres: ["yakiniku"], ...OSAKA });
    api.given.restaurant({ name: "Tsukikage", genres: ["ramen"] });
    const page = await openApp();
    await button(page, SEARCH_BAR).click();

    await field(page, SEARCH_BAR).fill("あ".repeat(101));
    await expect(text(page, "Use at most 100 characters")).toBeVisible();
    await field(page, SEARCH_BAR).fill(" マルヤマ ");
    await expect(button(page, /^炭火まるやま/)).toBeVisible();
    await page.keyboard.press("Enter");
    await expectListed(page, ["炭火まるやま"]);
    await expect(button(page, "Remove filter: “マルヤマ”")).toBeVisible();

    await button(page, "Back").click();
    await field(page, SEARCH_BAR).fill("ﾗｰﾒﾝ");
    await button(page, "Ramen").click();
    await expectListed(page, ["Tsukikage"]);

    await page.goto("/search");
    await expect(button(page, "Ramen")).toBeVisible();
    await expect(button(page, "マルヤマ")).toBeVisible();
    await button(page, "Clear recent searches").click();
    await expect(button(page, "マルヤマ")).toBeHidden();
});

test("the filter form keeps its draft while an area is picked", async ({ api, openApp }) => {
    api.given.restaurant({ name: "Counter", genres: ["sushi"], ...SHINJUKU });
    api.given.restaurant({ name: "Tavern", ...SHINJUKU });
    const page = await openApp("/filters");

    await radio(page, "3 km").click();
    await checkbox(page, "Sushi").click();
    await button(page, /Change station or area/).click();
    await button(page, /^Shinjuku Station/).click();
    await button(page, "Show 1 restaurant").click();
    await expectListed(page, ["Counter"]);
    await expect(button(page, "Area: Shinjuku · 3 km")).toBeVisible();

    await button(page, "Filters").click();
    await button(page, "Reset").click();
    await button(page, "Show 2 restaurants").click();
    await expect(button(page, "Area: Shinjuku · 1 km")).toBeVisible();
});

for (const [place, reason] of [
    ["off", "Location is switched off"],
    [SEOUL, "You seem to be outside Japan"],
]) {
    test(`the area picker gives its reason: ${reason}`, async ({ openApp }) => {
        const page = await openApp("/", { place });
        await button(page, "Book now").click();
        await expect(text(page, reason)).toBeVisible();
        await button(page, /^Tokyo Station/).click();
        await expect(button(page, "Area: Tokyo · 1 km")).toBeVisible();
        await expect(button(page, "Date: Today")).toBeVisible();
    });
}

test("eight seconds without a fix lead to the area picker", async ({ openApp }) => {
    const page = await openApp("/", { place: "noFix" });
    await expect(button(page, "Go to Account")).toBeVisible();
    await page.clock.install();
    await button(page, "Near me").click();
    await expect(button(page, "Near me")).toHaveAttribute("aria-busy", "true");
    await page.clock.fastForward(8000);
    await expect(text(page, "Couldn't find where you are")).toBeVisible();
});
