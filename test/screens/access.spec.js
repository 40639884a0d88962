import { button, disconnect, expect, test, text } from "../support/browser.js";
import { mark, middleOf, NEAR_KANDA } from "../support/mapSteps.js";

const copyIsKept = (page) =>
    page.waitForFunction(() => Object.values(localStorage).some((kept) => kept.includes("Kanda")));

test("a drag on the small map scrolls the restaurant's page", async ({ api, openApp }) => {
    const page = await openApp(`/restaurants/${api.given.restaurant().id}`, { height: 600 });
    const smallMap = button(page, "Open the Access map");
    await smallMap.evaluate((card) => card.scrollIntoView({ block: "center" }));
    const before = await middleOf(smallMap);

    const touch = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
        touch.send("Input.dispatchTouchEvent", { type, touchPoints });
    await send("touchStart", before);
    for (const down of [30, 60, 90]) await send("touchMove", { ...before, y: before.y + down });

    await expect.poll(async () => (await middleOf(smallMap)).y).toBeGreaterThan(before.y + 40);
});

test("with no map and no connection, a saved restaurant's address can be copied", async ({
    api,
    openApp,
}) => {
    const [diner, restaurant] = [api.given.user(), api.given.restaurant(NEAR_KANDA)];
    await api.ok(`PUT /bookmarks/${restaurant.id}`, { as: diner });
    const page = await openApp("/saved", { as: diner, hasMap: false, language: "ja" });
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await copyIsKept(page);
    await disconnect(page, api);

    await page.goto(`/restaurants/${restaurant.id}`);
    await text(page, "神田駅から徒歩6分").click();

    await expect(text(page, "徒歩6分")).toBeVisible();
    await expect(page.getByRole("region")).toHaveCount(0);
    await button(page, "住所をコピー").click();
    await expect(text(page, "住所をコピーしました")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(NEAR_KANDA.address);
});

test("a booking leads to its restaurant's Access after it is hidden, offline too", async ({
    api,
    openApp,
}) => {
    const diner = api.given.user();
    const restaurant = api.given.restaurant({ ...NEAR_KANDA, status: "hidden" });
    api.given.booking(diner, api.given.slot(restaurant, "2027-01-08 19:00"));
    const page = await openApp("/bookings", { as: diner });

    await button(page, "Map").click();
    await expect(text(page, "6 min walk")).toBeVisible();

    await copyIsKept(page);
    await disconnect(page, api);
    await page.reload();
    await expect(text(page, "6 min walk")).toBeVisible();
    await expect(mark(page, "Kanda Station")).toBeVisible();
});
