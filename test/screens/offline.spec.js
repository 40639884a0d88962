import { readFileSync } from "node:fs";
import { MINUTE } from "@soraseki/domain/time.js";
import { button, disconnect, expect, tab, test, text } from "../support/browser.js";
import { expectKept, restartOffline, storedCopy } from "../support/offlineSteps.js";
import { bookWithCoupon, givenRegular } from "../support/pageContent.js";
import { restartWithRevokedToken, signIn } from "../support/steps.js";
import { at } from "../support/time.js";

const SHOW = "Show this screen to the staff";

test("one request keeps 500 bookmarks and 2,000 bookings, none of them ever opened", async ({
    api,
    openApp,
}) => {
    const { diner, restaurants, visits } = givenRegular(api, { bookmarks: 500, bookings: 2000 });
    const asked = [];
    api.app.server.on("request", ({ method, url }) => asked.push(`${method} ${url}`));
    const page = await openApp("/saved", { as: diner });
    await expect(text(page, "Offer 500")).toBeVisible();
    const oldest = visits.at(-1);
    await expectKept(page, oldest.reference);

    await restartOffline(page, api, `/restaurants/${restaurants[0].id}`);
    await text(page, "Offer 1").click();
    await expect(text(page, SHOW)).toBeVisible();
    await page.goto(`/bookings/${oldest.id}`);
    await expect(text(page, oldest.reference)).toBeVisible();
    expect(asked.filter((line) => /^POST|\/\d/.test(line))).toEqual(["POST /offline/sync"]);
});

test("offline, a coupon is shown at 23:59 in Japan and gone at 00:00", async ({ api, openApp }) => {
    await api.travelTo("2027-12-31 23:59");
    const { diner } = givenRegular(api, { bookmarks: 1, bookings: 0 });
    const page = await openApp("about:blank", { as: diner, zone: "Europe/Paris" });
    // The phone's own clock is months slow.
    const phoneTime = at("2027-06-01 12:00");
    await page.clock.setFixedTime(phoneTime);
    await page.goto("/saved");
    await expectKept(page, "Offer 1");
    await restartOffline(page, api, "/saved");
    await text(page, "Offer 1").click();
    await expect(text(page, SHOW)).toBeVisible();

    await page.clock.setFixedTime(phoneTime + MINUTE);
    await page.clock.fastForward(MINUTE);
    await expect(text(page, "This coupon has expired")).toBeVisible();
    await button(page, "Back").click();
    await expect(text(page, "Kitchen 1")).toBeVisible();
    await expect(text(page, "Offer 1")).toBeHidden();
});

test("a must-mention coupon passes only while its booking stands, offline too", async ({
    api,
    openApp,
}) => {
    const [diner, restaurant] = [api.given.user(), api.given.restaurant()];
    const coupon = api.given.coupon(restaurant, {
        mustMentionAtBooking: true,
        conditions: "Not with other offers.\n".repeat(40),
    });
    api.given.slot(restaurant, "2027-01-08 18:00");
    const path = `/coupon?restaurantId=${restaurant.id}&couponId=${coupon.id}`;
    const page = await openApp(path, { as: diner });
    await expect(text(page, "Attach when booking")).toBeInViewport();
    await expect(text(page, SHOW)).toBeHidden();
    await button(page, "Book with this coupon").click();
    await expect(text(page, "Coupon attached")).toBeVisible();

    const booking = await bookWithCoupon(api, diner, coupon, "2027-01-08 19:00");
    await page.goto(path);
    await expect(text(page, booking.reference)).toBeVisible();
    await expect(text(page, SHOW)).toBeVisible();

    await api.ok(`POST /bookings/${booking.id}/cancel`, { as: diner });
    await button(page, "Back").click();
    await tab(page, "Bookings").click();
    await expectKept(page, '"status":"cancelled"');
    await restartOffline(page, api, `/coupon?bookingId=${booking.id}`);
    await expect(text(page, "This coupon's booking was cancelled")).toBeVisible();
    await expect(text(page, SHOW)).toBeHidden();
});

test("another account signing in finds nothing of the last one", async ({ api, openApp }) => {
    const { diner } = givenRegular(api, { bookmarks: 1, bookings: 1 });
    const page = await openApp("/saved", { as: diner });
    await expectKept(page, "Offer 1");
    await restartWithRevokedToken(page, api, diner);

    await signIn(page, api.given.user());
    await expect(button(page, "Find a restaurant")).toBeVisible();
    await expect(text(page, "Tap the heart on a restaurant to save it")).toBeVisible();
    expect(await storedCopy(page)).not.toContain("Kitchen");
});

test("what release 1.0 stored still opens with no network", async ({ api, openApp }) => {
    const stored = JSON.parse(
        readFileSync(new URL("../fixtures/offline-v1.json", import.meta.url)),
    );
    const page = await openApp("/saved", { as: api.given.user() });
    await expectKept(page, "accountId");
    await disconnect(page, api);
    await page.evaluate((rows) => {
        for (const [key, value] of rows) localStorage.setItem(key, JSON.stringify(value));
    }, Object.entries(stored));
    await page.clock.install({ time: at("2027-01-08 12:00") });
    await page.reload();

    await button(page, "Sumibi Torikaze").click();
    for (const words of ["Open 24 hours", "Chef's course", "Visit 1"]) {
        await expect(text(page, words)).toBeVisible();
    }
    await button(page, "Back").click();
    await tab(page, "Bookings").click();
    await button(page, "Coupon").click();
    await expect(text(page, "Attached to booking")).toBeVisible();
    await expect(text(page, SHOW)).toBeVisible();
});
