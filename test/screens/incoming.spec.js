import { incomingPath } from "../support/bookingSteps.js";
import { button, expect, expectAccessible, field, test, text } from "../support/browser.js";

test("a manager answers requests, marks an earlier visit, and cancels another day's booking", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant({ instantBooking: false });
    const visit = (displayName, slot, booking) =>
        api.given.booking(api.given.user({ displayName, phone: "+819012345678" }), slot, booking);
    const tonight = api.given.slot(restaurant, "2027-01-08 19:00", 4);
    for (const name of ["Mori", "Ito"]) visit(name, tonight, { status: "requested", partySize: 3 });
    visit("Sato", api.given.slot(restaurant, "2027-01-07 19:00"));
    visit("Lee", api.given.slot(restaurant, "2027-01-09 18:00"), { note: "No shellfish" });
    const page = await openApp(incomingPath(restaurant), {
        as: restaurant.manager,
        hasDialer: true,
    });

    await expect(text(page, "0 bookings · 2 requests waiting")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Confirm").first().click();
    await expect(text(page, "1 booking · 1 request waiting")).toBeVisible();
    await button(page, "Confirm").click();
    await expect(text(page, /^Not enough seats: 3 needed, 1 left/)).toBeVisible();
    await button(page, "Decline").click();
    await button(page, "Decline request").click();
    await expect(text(page, "Needs an answer")).toBeHidden();

    await button(page, "No-show").click();
    await button(page, "Mark no-show").click();
    await expect(text(page, "Earlier visits to mark")).toBeHidden();

    await button(page, "Next day").click();
    await text(page, "“No shellfish”").click();
    await text(page, "Call the guest").click();
    expect(await page.evaluate(() => window.lastDialed)).toBe("+819012345678");
    await button(page, "Cancel booking").click();
    await button(page, "Yes, cancel").click();
    await expect(text(page, "Required")).toBeVisible();
    await field(page, "Reason").fill("A burst pipe");
    await button(page, "Yes, cancel").click();
    await expect(text(page, "Reason: A burst pipe")).toBeVisible();

    expect(api.db.prepare("SELECT status FROM bookings ORDER BY id").pluck().all()).toEqual([
        "confirmed",
        "declined",
        "noShow",
        "cancelled",
    ]);
});

test("a night of 1,000 bookings loads as it scrolls, and draws only what is near", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    const diner = api.given.user();
    const slots = [17, 18, 19, 20, 21].map((hour) =>
        api.given.slot(restaurant, `2027-01-08 ${hour}:00`, 200),
    );
    api.db.transaction(() => {
        for (let place = 0; place < 1000; place += 1)
            api.given.booking(diner, slots[Math.floor(place / 200)], {
                partySize: 1,
                reference: `NO-${place}`,
            });
    })();
    const page = await openApp(incomingPath(restaurant), { as: restaurant.manager });
    await text(page, "1,000 guests").hover();
    await expect(async () => {
        await page.mouse.wheel(0, 4000);
        await expect(text(page, /NO-\d{3}$/).first()).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
    expect(await page.getByText(/NO-/).count()).toBeLessThan(60);
});
