import { bookingPath, choice, review } from "../support/bookingSteps.js";
import { button, expect, expectAccessible, field, test, text } from "../support/browser.js";
import { signIn } from "../support/steps.js";

test("days, times, courses and coupons that do not fit say why, and nothing chosen is dropped", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant({ closedDates: ["2027-01-09"] });
    const tonight = api.given.slot(restaurant, "2027-01-08 19:00", 2);
    api.given.booking(api.given.user(), api.given.slot(restaurant, "2027-01-10 19:00", 2));
    api.given.slot(restaurant, "2027-02-20 12:00");
    const path = bookingPath(tonight, {
        courseId: api.given.course(restaurant, { minParty: 1, maxParty: 2 }).id,
        couponId: api.given.coupon(restaurant, { validTo: "2027-01-31" }).id,
    });
    const page = await openApp(path);
    await expect(choice(page, "19:00, 2 seats")).toBeChecked();
    await expect(choice(page, "Sat 9 Jan, Closed")).toBeDisabled();
    await expect(choice(page, "Sun 10 Jan, Full")).toBeDisabled();

    await button(page, "Increase Party size").click();
    await expect(choice(page, "19:00, 2 seats")).toBeDisabled();
    await expect(choice(page, "Fri 8 Jan, Up to 2")).toHaveText("8Up to 2");
    await expect(button(page, "Try Sat 20 Feb")).toBeVisible();
    await expectAccessible(page);
    await button(page, "More dates").click();
    await button(page, "Next month").click();
    await choice(page.getByRole("dialog"), "Sat 20 Feb").click();
    await expect(choice(page, "Sat 20 Feb")).toBeInViewport();
    await choice(page, "12:00").click();

    await expect(choice(page, "Only for 1–2 people")).toBeChecked();
    await expect(button(page, "Review booking")).toBeDisabled();
    await choice(page, "Seat only").click();
    await expect(button(page, "Review booking")).toBeDisabled();
    await text(page, "Only for visits from 1 Jan 2026 to 31 Jan 2027").click();
    await choice(page, "No coupon").click();
    await expect(text(page, "Sat 20 Feb 12:00 · 3 people")).toBeVisible();
    await expect(text(page, "Earn 150 points")).toBeVisible();
    await expect(button(page, "Review booking")).toBeEnabled();
});

test("the review states the terms, and a 401 keeps the draft with its 200-character note", async ({
    api,
    openApp,
}) => {
    const [restaurant, diner] = [api.given.restaurant(), api.given.user()];
    const slot = api.given.slot(restaurant, "2027-01-08 19:00");
    api.given.booking(
        diner,
        api.given.slot(api.given.restaurant({ name: "Elsewhere" }), "2027-01-08 20:30"),
    );
    const page = await openApp(
        bookingPath(slot, { party: 4, courseId: api.given.course(restaurant).id }),
        { as: diner },
    );
    const note = "𠮷".repeat(200);
    await text(page, "Add a note").click();
    await field(page, "Note").fill(`${note}!`);
    await button(page, "Review booking").click();
    await expect(text(page, "Use at most 200 characters")).toBeVisible();
    await field(page, "Note").fill(note);
    await button(page, "Back").click();
    await button(page, "Keep editing").click();

    await button(page, "Review booking").dblclick();
    for (const words of [
        "¥15,200",
        "Instant booking",
        "Until Fri 8 Jan 17:00",
        "Elsewhere · Fri 8 Jan 20:30",
    ])
        await expect(text(review(page), words)).toBeVisible();
    await expectAccessible(page);
    await field(page, "Phone number (optional)").fill("０９０ー１２３４ー５６７８");
    // Confirm must be the call that meets the 401, not a poll.
    await page.route("**/notifications*", (route) => route.abort());
    await api.ok("POST /auth/signout", { as: diner });
    await button(page, "Confirm").click();
    await signIn(page, diner);
    await button(page, "Confirm").click();
    await expect(text(page, "Your table is booked")).toBeVisible();

    const sheet = await api.ok(`GET /manager/restaurants/${restaurant.id}/bookings`, {
        as: restaurant.manager,
    });
    expect(sheet.items).toMatchObject([
        { partySize: 4, note, course: { priceYen: 3800 }, guest: { phone: "+819012345678" } },
    ]);
});

test("Retry after a lost reply, even for the last seats, makes one booking", async ({
    api,
    openApp,
}) => {
    const diner = api.given.user();
    const slot = api.given.slot(api.given.restaurant(), "2027-01-08 19:00", 2);
    const page = await openApp(bookingPath(slot), { as: diner });
    const loseReply = async (route) => {
        await route.fetch();
        await route.abort();
    };
    await page.route(`${api.url}/bookings`, loseReply);
    await button(page, "Review booking").click();
    await button(page, "Confirm").dblclick();
    await expect(text(page, "No connection")).toBeVisible();
    await page.unrouteAll({ behavior: "wait" });
    await button(page, "Retry").click();
    await expect(text(page, "Your table is booked")).toBeVisible();
    expect((await api.ok("GET /bookings", { as: diner })).items).toHaveLength(1);
});

test("at 00:20, today offers the rest of last night and this evening, labelled Japan time abroad", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    const slot = api.given.slot(restaurant, "2027-01-09 01:00");
    api.given.slot(restaurant, "2027-01-09 18:00");
    await api.travelTo("2027-01-09 00:20");
    const page = await openApp(bookingPath(slot), { zone: "America/New_York" });
    await expect(choice(page, "Sat 01:00 (Fri night)")).toBeChecked();
    await expect(choice(page, "Sat 9 Jan")).toHaveText("9Today");
    await expect(choice(page, "18:00")).toBeEnabled();
    await expect(text(page, "Dinner · Japan time")).toBeVisible();
});
