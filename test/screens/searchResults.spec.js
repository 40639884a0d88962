import { everyDay } from "@soraseki/dev/demo/records.js";
import { button, disconnect, expect, expectAccessible, test, text } from "../support/browser.js";
import {
    card,
    changeChip,
    checkbox,
    expectListed,
    kmNorth,
    listedNames,
    radio,
    timesOn,
} from "../support/searchSteps.js";

test("a confirmed table is four taps from Home, for the remembered party", async ({
    api,
    openApp,
}) => {
    const diner = api.given.user();
    const restaurant = api.given.restaurant();
    api.given.slot(restaurant, "2027-01-08 18:00", 2);
    const slot = api.given.slot(restaurant, "2027-01-09 01:00");
    const page = await openApp("/", { as: diner });
    await button(page, "Book now").click();
    await expect(timesOn(page, "Test Kitchen")).toHaveCount(2);
    await changeChip(page, "Party size: 2", radio(page, "4 people"));
    await expect(text(page, "1 restaurant has a table for 4")).toBeVisible();
    await expect(timesOn(page, "Test Kitchen")).toHaveCount(1);
    await expectAccessible(page);

    await page.goto("/");
    for (const tap of [
        "Book now",
        "Book Sat 01:00 (Fri night) at Test Kitchen",
        /^Review/,
        /^Confirm/,
    ])
        await button(page, tap).click();

    await expect
        .poll(async () => (await api.ok("GET /bookings", { as: diner })).items)
        .toMatchObject([{ slotId: slot.id, partySize: 4, status: "confirmed" }]);
});

test("empty results offer counted ways out, which the next search forgets", async ({
    api,
    openApp,
}) => {
    api.given.slot(api.given.restaurant({ name: "Near" }), "2027-01-09 19:00");
    api.given.slot(api.given.restaurant({ name: "Far", ...kmNorth(8) }), "2027-01-08 19:00");
    const page = await openApp();

    for (const [offer, found] of [
        ["Widen to 10 km", "Far"],
        ["Try tomorrow", "Near"],
        ["Clear filter: Today", "Near"],
    ]) {
        await button(page, "Book now").click();
        await button(page, `${offer} (1 restaurant)`).click();
        await expectListed(page, [found]);
        await button(page, "Back").click();
    }
});

test("a date reaches only the pages opened from its search, and drops off once past", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    for (const time of ["12:00", "18:30", "19:30", "20:30"])
        api.given.slot(restaurant, `2027-01-09 ${time}`);
    api.given.slot(restaurant, "2027-01-08 21:00");
    const page = await openApp("/results");
    await expectListed(page, ["Test Kitchen"]);
    await changeChip(page, "Date", radio(page, "Tomorrow"), radio(page, "19:00"));
    await expect(timesOn(page, "Test Kitchen")).toHaveText(["18:30", "19:30"]);

    const nextTimes = button(page, /^Book .+ at Test Kitchen/);
    await text(page, "Test Kitchen").click();
    await expect(nextTimes).toHaveText(["18:30", "19:30", "20:30"]);
    await button(page, "Book a table").click();
    await expect(radio(page, /^18:30/)).toBeVisible();
    await page.goto(`/restaurants/${restaurant.id}`);
    await expect(nextTimes).toHaveText(["21:00"]);
    await page.goto("/results");
    await expect(timesOn(page, "Test Kitchen")).toHaveCount(2);

    await api.travelTo("2027-01-09 18:10");
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(timesOn(page, "Test Kitchen")).toHaveText(["19:30"]);
    await expect(button(page, "Date: Today · 19:00")).toBeVisible();

    await api.travelTo("2027-01-10 12:00");
    await page.reload();
    await expect(button(page, "Date")).toBeVisible();
    await expect(button(page, "Area: My location · 1 km")).toBeVisible();
    await expectListed(page, ["Test Kitchen"]);
});

test("a late reply never replaces a newer one, and a lost one offers Retry", async ({
    api,
    openApp,
}) => {
    api.given.restaurant({ name: "Open" });
    api.given.restaurant({ name: "Shut", hours: everyDay("18:00", "22:00"), ...kmNorth(0.3) });
    const page = await openApp("/results");
    await expectListed(page, ["Open", "Shut"]);

    const held = [];
    await page.route(/openNow=true/, (route) => void held.push(route), { times: 1 });
    await checkbox(page, "Open now").click();
    await expect.poll(() => held.length).toBe(1);
    await checkbox(page, "Open now").click();
    await expectListed(page, ["Open", "Shut"]);
    await held[0].continue();
    await held[0].request().response();
    await expectListed(page, ["Open", "Shut"]);

    const reconnect = await disconnect(page, api);
    await checkbox(page, "Open now").click();
    await expect(text(page, "No connection")).toBeVisible();
    await reconnect();
    await button(page, "Retry").click();
    await expectListed(page, ["Open"]);
});

test("the list pages to its last restaurant, and sorts by budget", async ({ api, openApp }) => {
    for (let floor = 1; floor <= 24; floor += 1) api.given.restaurant({ name: `Floor ${floor}` });
    api.given.restaurant({ name: "Cheap", budgetBand: "upTo1000", ...kmNorth(0.5) });
    const page = await openApp("/results");
    await expect(text(page, "25 restaurants")).toBeVisible();

    await page.mouse.move(200, 500);
    const scrollTo = (distance, isThere) =>
        expect(async () => {
            await page.mouse.wheel(0, distance);
            await expect(isThere).toBeInViewport({ timeout: 300 });
        }).toPass();
    await scrollTo(9000, text(page, "Cheap"));
    await scrollTo(-9000, button(page, "Sort by: Distance"));

    await button(page, "Sort by: Distance").click();
    await radio(page, /^Budget/).click();
    await expect.poll(async () => (await listedNames(page))[0]).toBe("Cheap");
});

test("far down a long list, Back from a restaurant returns to its card", async ({
    api,
    openApp,
}) => {
    const { manager } = api.given.restaurant({ name: "Farthest", ...kmNorth(0.5) });
    for (let floor = 1; floor < 200; floor += 1) api.given.restaurant({ manager });
    const page = await openApp("/results");
    await text(page, "200 restaurants").hover();
    await expect(async () => {
        await page.mouse.wheel(0, 9000);
        await expect(text(page, "Farthest")).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });

    await text(page, "Farthest").click();
    await expect(page.getByRole("heading", { name: "Farthest" })).toBeVisible();
    await button(page, "Back").click();
    await expect(card(page, "Farthest")).toBeInViewport();
});

test("a phone on another clock is offered Japan time, once", async ({ api, openApp }) => {
    const restaurant = api.given.restaurant({ hours: everyDay("11:00", "14:00") });
    api.given.slot(restaurant, "2027-01-08 13:00");
    const page = await openApp("/", { zone: "Europe/London" });

    await button(page, "Open now").click();
    await expect(text(page, "No restaurants match")).toBeVisible();
    await button(page, "Use Japan time").click();
    await expectListed(page, ["Test Kitchen"]);

    await page.reload();
    await changeChip(page, "Date", radio(page, "Today"));
    await expect(timesOn(page, "Test Kitchen")).toHaveText(["13:00"]);
    await expect(text(page, "Japan time")).toBeVisible();
});
