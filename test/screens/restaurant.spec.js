import { everyDay } from "@soraseki/dev/demo/records.js";
import {
    button,
    disconnect,
    expect,
    expectAccessible,
    tab,
    test,
    text,
} from "../support/browser.js";
import { givenPhotos, givenRegular, givenReports } from "../support/pageContent.js";
import { touchScreen } from "../support/touchSteps.js";

test("the page gives hours and reports, and its times and courses lead to Booking", async ({
    api,
    openApp,
}) => {
    const { given } = api;
    const restaurant = given.restaurant({
        hours: everyDay("11:00", "02:00"),
        closedDates: ["2027-01-11"],
    });
    given.slot(restaurant, "2027-01-08 18:00", 1);
    const slot = given.slot(restaurant, "2027-01-09 19:00");
    const course = given.course(restaurant);
    givenReports(api, restaurant, 4);
    const page = await openApp(`/restaurants/${restaurant.id}`, {
        as: given.user({ role: "reporter" }),
        zone: "Europe/Paris",
    });

    await expect(text(page, "Closed · opens at 11:00")).toBeVisible();
    await text(page, "Use Japan time").click();
    await text(page, "Open until 02:00").click();
    await expect(text(page, "Mon 11 Jan")).toBeVisible();
    await button(page, "Close").click();
    await expect(button(page, "Write a report")).toBeVisible();
    await expect(text(page, "Sat 9 Jan · 2 people")).toBeVisible();
    await expectAccessible(page);

    await button(page, "Book 19:00 at Test Kitchen").click();
    await expect(page).toHaveURL(new RegExp(`/book\\?.*slotId=${slot.id}`));
    await button(page, "Back").click();
    await text(page, course.name).click();
    await expect(page.getByRole("radio", { name: course.name })).toBeChecked();
    await button(page, "Back").click();

    await button(page, "See all reports").click();
    await text(page, "Visit 1").click();
    await expect(page.getByRole("dialog")).toContainText("each better than the last");
});

test("a phone-only restaurant leads with Call, and loads after Retry", async ({ api, openApp }) => {
    const restaurant = api.given.restaurant({ onlineBooking: false });
    const page = await openApp("about:blank", { hasDialer: true });
    const reconnect = await disconnect(page, api);
    await page.goto(`/restaurants/${restaurant.id}`);
    await expect(text(page, "No connection")).toBeVisible();
    await reconnect();
    await button(page, "Retry").click();

    await button(page, "Call to book").click();
    expect(await page.evaluate(() => window.lastDialed)).toBe("+81312345678");
    await expect(button(page, "Book a table")).toBeHidden();
});

test("a heart answers at once and goes back on failure, and a hidden restaurant leaves Saved", async ({
    api,
    openApp,
}) => {
    const { diner } = givenRegular(api, { bookmarks: 2, bookings: 0 });
    const page = await openApp("/saved", { as: diner });
    const held = [];
    await page.route(`${api.url}/bookmarks/1`, (route) => held.push(route), { times: 1 });
    await button(page, "Remove Kitchen 1 from Saved").dblclick();
    await expect(button(page, "Save Kitchen 1")).toBeVisible();
    await expect.poll(() => held.length).toBe(1);
    await held[0].abort();
    await expect(text(page, "Not removed. No connection")).toBeVisible();
    await button(page, "Remove Kitchen 1 from Saved").click();
    await expect(text(page, "Kitchen 1")).toBeHidden();

    api.db.exec("UPDATE restaurants SET status = 'hidden'");
    await button(page, "Kitchen 2").click();
    await expect(text(page, "This restaurant is no longer listed")).toBeVisible();
    await button(page, "Find a restaurant").click();
    await tab(page, "Saved").click();
    await expect(text(page, "Tap the heart on a restaurant to save it")).toBeVisible();
});

test("photos load small, and open full size to pinch, double-tap, swipe and pull away", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    await givenPhotos(api, restaurant, ["food", "interior", "exterior"]);
    const page = await openApp(`/restaurants/${restaurant.id}`);
    const { drag, doubleTap } = await touchScreen(page);
    await expect(text(page, "1 / 3")).toBeVisible();
    await expect(page.locator('img[src*="/photos/"]:not([src$="-card.jpg"])')).toHaveCount(0);

    await button(page, "Photo 1 of 3").first().click();
    const viewer = page.getByRole("dialog");
    const photo = viewer.locator('img[alt="Photo 1 of 3"]:not([src$="-card.jpg"])');
    const scale = () => expect.poll(async () => (await photo.boundingBox()).width / 390);
    const swipeLeft = () =>
        drag([
            [350, 420],
            [50, 420],
        ]);
    await scale().toBe(1);
    await expectAccessible(page);

    await drag(
        [
            [170, 420],
            [45, 420],
        ],
        [
            [220, 420],
            [345, 420],
        ],
    );
    await scale().toBeGreaterThan(2);
    const { x } = await photo.boundingBox();
    await swipeLeft();
    await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(x);
    await expect(text(viewer, "1 / 3")).toBeVisible();

    for (const next of [1, 2.5, 1]) {
        await doubleTap([195, 420]);
        await scale().toBe(next);
    }
    await swipeLeft();
    await expect(text(viewer, "2 / 3")).toBeVisible();
    await expect(text(viewer, "Interior")).toBeVisible();
    await drag([
        [195, 300],
        [195, 700],
    ]);
    await expect(viewer).toBeHidden();
});
