import { everyDay } from "@soraseki/dev/demo/records.js";
import { button, disconnect, expect, expectAccessible, test, text } from "../support/browser.js";
import { expectCentred, mark, panNorth, searchMap } from "../support/mapSteps.js";
import { card, checkbox, kmNorth, SHINJUKU } from "../support/searchSteps.js";

test("the toggles narrow the pins, and a pin's card leads to its times and its page", async ({
    api: { given },
    openApp,
}) => {
    given.slot(given.restaurant({ name: "Free Table", ...kmNorth(-0.4) }), "2027-01-08 19:00");
    given.restaurant({ name: "By Phone", onlineBooking: false, ...kmNorth(0.25) });
    given.restaurant({ name: "Night Bar", hours: everyDay("18:00", "02:00"), ...kmNorth(-0.25) });
    const page = await openApp("/map");

    await expect(button(page, "Night Bar")).toBeVisible();
    await expect(page.getByText("© OpenStreetMap contributors")).toBeVisible();
    await checkbox(page, "Open now").click();
    await expect(button(page, "Night Bar")).toBeHidden();
    await expect(button(page, "By Phone")).toBeVisible();

    await button(page, "Free Table").click();
    await expect(button(page, "Book 19:00 at Free Table")).toBeVisible();
    // A trial click fails while the card covers the pin.
    await button(searchMap(page), "Free Table").click({ trial: true });
    await expectAccessible(page);
    await text(card(page, "Free Table"), "Free Table").click();
    await expect(button(page, "Book a table")).toBeVisible();
    await button(page, "Back").click();
    await expect(card(page, "Free Table")).toBeVisible();

    await checkbox(page, "Book now").click();
    await expect(button(page, "List 1 restaurant")).toBeVisible();
    await expect(button(page, "By Phone")).toBeHidden();
});

test("five restaurants in one building are all reachable on the map", async ({
    api: { given },
    openApp,
}) => {
    const floors = [1, 2, 3, 4, 5].map((floor) => given.restaurant({ name: `Floor ${floor}` }));
    given.restaurant({ name: "Next Door", ...kmNorth(0.04) });
    const page = await openApp("/map");

    await button(page, "6 restaurants here").click();
    await expect(button(page, "Next Door")).toBeInViewport();
    await button(page, "5 restaurants here").click();

    for (const { name } of floors) {
        await text(card(page, name), name).click();
        await expect(page.getByRole("heading", { name })).toBeVisible();
        await button(page, "Back").click();
    }
    await expect(page.getByRole("dialog").getByRole("group")).toHaveCount(5);
});

test("pins follow the visible area, past a late reply and a failed call", async ({
    api,
    openApp,
}) => {
    api.given.restaurant({ name: "Start" });
    api.given.restaurant({ name: "North", ...kmNorth(1.3) });
    const page = await openApp("/map");
    await expect(button(page, "Start")).toBeVisible();

    const held = [];
    await page.route(`${api.url}/map?*`, (route) => held.push(route), { times: 1 });
    await panNorth(page);
    await expect.poll(() => held).toHaveLength(1);
    await panNorth(page);
    await expect(button(page, "North")).toBeInViewport();
    await held[0].continue();
    await button(page, "North").click();
    await button(page, "Close the preview").click();
    await expect(button(page, "North")).toBeVisible();
    await expect(button(page, "Start")).toHaveCount(0);

    const reconnect = await disconnect(page, api);
    await panNorth(page);
    await expect(text(page, "No connection")).toBeVisible();
    await reconnect();
    await button(page, "Retry").click();
    await expect(button(page, "North")).toBeInViewport();
    await expect(button(page, "List 1 restaurant")).toBeVisible();
});

test("Results keeps its filters on the map, and searches around a dropped pin", async ({
    api: { given },
    openApp,
}) => {
    given.restaurant({ name: "Online", ...kmNorth(1.3) });
    given.restaurant({ name: "By Phone", onlineBooking: false });
    const page = await openApp("/results");
    await checkbox(page, "Online booking").click();

    await button(page, "Show the map").click();
    await expect(button(page, "Online")).toBeVisible();
    await expect(button(page, "By Phone")).toHaveCount(0);
    await expect(checkbox(page, "Online booking")).toBeChecked();

    await panNorth(page);
    await button(page, "Drop a pin at the centre").click();
    await expectCentred(mark(page, "Dropped pin"), searchMap(page));

    // A browser reports a long press as it does a right click.
    const before = await button(page, "Online").boundingBox();
    await searchMap(page).click({ button: "right", position: { x: 130, y: 300 } });
    await expect
        .poll(async () => (await mark(page, "Dropped pin").boundingBox())?.x)
        .toBeLessThan(130);
    expect(await button(page, "Online").boundingBox()).toEqual(before);

    await button(page, "Show the list").click();
    await expect(button(page, "Area: Dropped pin · 1 km")).toBeVisible();
    await expect(card(page, "Online")).toBeVisible();
});

test("an area with no matches leads to the nearest one, and locating comes back", async ({
    api: { given },
    openApp,
}) => {
    given.restaurant({ name: "Osaka Bar", lat: 34.7, lng: 135.5, onlineBooking: false });
    const page = await openApp("/map", { place: SHINJUKU });
    await expectCentred(mark(page, "My location"), searchMap(page));

    await checkbox(page, "Book now").click();
    await expect(text(page, "Nothing in Japan fits these filters.")).toBeVisible();
    await button(page, "Clear filters").click();
    await button(page, "Show nearest").click();
    await expect(card(page, "Osaka Bar")).toBeVisible();
    await expectCentred(button(page, "Osaka Bar"), searchMap(page));

    await button(page, "Use current location").click();
    await expectCentred(mark(page, "My location"), searchMap(page));
    await expect(text(page, "No restaurants match in this area")).toBeVisible();
});

test("denied location leads to the area picker, and the map centres on the last area", async ({
    api,
    openApp,
}) => {
    const {
        items: [{ lat, lng }],
    } = await api.ok("GET /places?q=Shinjuku");
    api.given.restaurant({ name: "At Shinjuku", lat, lng });
    const page = await openApp("/map", { place: "denied" });
    const expectAtShinjuku = () => expectCentred(button(page, "At Shinjuku"), searchMap(page));

    await button(page, "Use current location").click();
    await expect(text(page, "Location access isn't allowed")).toBeVisible();
    await text(page, "Shinjuku Station").click();
    await expectAtShinjuku();

    await panNorth(page);
    await button(page, "Use current location").click();
    await button(page, "Back").click();
    await expectAtShinjuku();

    await page.reload();
    await expectAtShinjuku();

    for (const name of ["Use current location", "Settings", "Use current location"])
        await button(page, name).click();
    await expectCentred(mark(page, "My location"), searchMap(page));
});

test("the list takes the place of a map that has no key or fails to load", async ({
    api,
    openApp,
}) => {
    api.given.restaurant();
    const keyless = await openApp("/map", { hasMap: false });
    await expect(card(keyless, "Test Kitchen")).toBeVisible();
    await expect(button(keyless, "Reload map")).toHaveCount(0);

    const page = await openApp("/results");
    await page.route("**/basemap-*.js", (route) => route.abort(), { times: 1 });
    await button(page, "Show the map").click();
    await expect(text(page, "The map isn't available, so here is the list.")).toBeVisible();
    await expect(card(page, "Test Kitchen")).toBeVisible();
    await expect(checkbox(page, "Open now")).toHaveCount(1);

    await button(page, "Reload map").click();
    await expect(page.getByText("© OpenStreetMap contributors")).toBeVisible();
    await expect(button(page, "Test Kitchen")).toBeVisible();
});
