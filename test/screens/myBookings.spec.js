import { HOUR, MINUTE } from "@soraseki/domain/time.js";
import { pollUntil, pushBanner, pushed, withMovableClock } from "../support/bookingSteps.js";
import {
    button,
    disconnect,
    expect,
    expectAccessible,
    tab,
    test,
    text,
} from "../support/browser.js";

const book = (api, diner, restaurant, time) =>
    api.ok("POST /bookings", {
        as: diner,
        body: { slotId: api.given.slot(restaurant, time).id, partySize: 2 },
    });

test("at a hidden restaurant, a booking can be cancelled or, inside two hours, called about", async ({
    api,
    openApp,
}) => {
    const [restaurant, diner] = [api.given.restaurant({ status: "hidden" }), api.given.user()];
    api.given.booking(diner, api.given.slot(restaurant, "2027-01-08 13:30"));
    api.given.booking(diner, api.given.slot(restaurant, "2027-01-08 19:00"));
    const page = await openApp("/bookings", { as: diner, hasDialer: true });
    await button(page, "Call the restaurant").click();
    expect(await page.evaluate(() => window.lastDialed)).toBe(restaurant.phone);
    await expect.poll(() => pushed(page)).toMatchObject({ scheduled: ["Check your booking"] });
    await expectAccessible(page);

    await button(page, "Cancel booking").click();
    await button(page, "Yes, cancel").click();
    await expect(text(page, "Fri 8 Jan 19:00")).toBeHidden();
    await expect.poll(() => pushed(page)).toMatchObject({ shown: [], scheduled: [] });
    await tab(page, "Past").click();
    await text(page, "Cancelled").click();
    await expect(text(page, "You cancelled this booking")).toBeVisible();
    await expect(button(page, "Book again")).toBeHidden();
});

test("news from before sign-in waits in the inbox, and later news is shown once", async ({
    api,
    openApp,
}) => {
    const [restaurant, diner] = [api.given.restaurant({ instantBooking: false }), api.given.user()];
    const { id } = await book(api, diner, restaurant, "2027-01-09 19:00");
    const as = restaurant.manager;
    await api.ok(`POST /manager/bookings/${id}/confirm`, { as });
    const page = await withMovableClock(await openApp("/bookings", { as: diner }));
    await expect(button(page, "Notifications, 1 unread")).toBeVisible();

    await api.ok(`POST /manager/bookings/${id}/cancel`, { as, body: { reason: "A burst pipe" } });
    await pollUntil(text(page, "No upcoming bookings"));
    expect((await pushed(page)).shown).toEqual(["The restaurant cancelled your booking"]);

    await page.reload();
    await button(page, "Notifications, 2 unread").click();
    await expect(text(page, "New")).toHaveCount(2);
    expect((await pushed(page)).shown).toEqual([]);
    await expectAccessible(page);
    await text(page, "The restaurant cancelled your booking").click();
    await expect(text(page, "Reason: A burst pipe")).toBeVisible();
    await button(page, "Back").click();
    await expect(text(page, "New")).toHaveCount(1);
    await button(page, "Mark all as read").click();
    await expect(text(page, "New")).toHaveCount(0);
});

test("a request confirmed while the app was closed brings one reminder, which claims no status", async ({
    api,
    openApp,
}) => {
    const [restaurant, diner] = [api.given.restaurant({ instantBooking: false }), api.given.user()];
    const { id } = await book(api, diner, restaurant, "2027-01-08 19:00");
    const page = await withMovableClock(await openApp("/bookings", { as: diner }));
    await expect.poll(() => pushed(page)).toMatchObject({ scheduled: ["Check your request"] });

    const reconnect = await disconnect(page, api);
    await api.ok(`POST /manager/bookings/${id}/confirm`, { as: restaurant.manager });
    await api.travelTo("2027-01-08 16:01");
    await page.clock.fastForward(4 * HOUR + MINUTE);
    await expect(pushBanner(page, "Check your request")).toContainText(
        "Test Kitchen · Fri 8 Jan 19:00",
    );

    await reconnect();
    await pollUntil(button(page, "Cancel booking"));
    await expect(button(page, "Notifications, 2 unread")).toBeVisible();
    expect((await pushed(page)).shown).toEqual(["Check your request", "Booking confirmed"]);
});

test("signing out clears the phone's reminders", async ({ api, openApp }) => {
    const diner = api.given.user();
    await book(api, diner, api.given.restaurant(), "2027-01-09 19:00");
    const page = await openApp("/account", { as: diner });
    await expect
        .poll(() => pushed(page))
        .toMatchObject({ registered: false, scheduled: ["Check your booking"] });
    await button(page, "Sign out").click();
    await button(page.getByRole("dialog"), "Sign out").click();
    await expect.poll(() => pushed(page)).toMatchObject({ scheduled: [] });
});
