import {
    bookingPath,
    choice,
    incomingPath,
    pollUntil,
    pushBanner,
    pushed,
    review,
    reviewAndSend,
    withMovableClock,
} from "../support/bookingSteps.js";
import { button, expect, expectAccessible, field, test, text } from "../support/browser.js";

test("acceptance 4: two book an instant slot's last two seats, and one more is refused as full", async ({
    api,
    openApp,
}) => {
    const slot = api.given.slot(api.given.restaurant(), "2027-01-08 19:00", 2);
    const [first, second] = [api.given.user(), api.given.user()];

    const page = await openApp(bookingPath(slot, { party: 2 }), { as: first });
    await reviewAndSend(page);
    await expect(text(page, "Your table is booked")).toBeVisible();
    const { items } = await api.ok("GET /bookings", { as: first });
    expect(items).toMatchObject([{ status: "confirmed", partySize: 2 }]);
    await expect(text(page, items[0].reference)).toBeVisible();
    await expectAccessible(page);

    const late = await openApp(bookingPath(slot, { party: 1 }), { as: second });
    await expect(choice(late, "19:00, Full")).toBeDisabled();
    await expect(button(late, "Review booking")).toBeDisabled();
    const body = { slotId: slot.id, partySize: 1 };
    expect((await api.call("POST /bookings", { as: second, body })).status).toBe(409);
});

test("acceptance 5: of two phones after the last seats, one is confirmed and one is offered other times", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    const slot = api.given.slot(restaurant, "2027-01-08 19:00", 2);
    api.given.slot(restaurant, "2027-01-08 19:30", 1);
    const later = api.given.slot(restaurant, "2027-01-08 20:00", 4);
    const extras = {
        courseId: api.given.course(restaurant).id,
        couponId: api.given.coupon(restaurant).id,
    };
    const diners = [api.given.user(), api.given.user()];
    const pages = await Promise.all(
        diners.map(async (as) => {
            const page = await openApp(bookingPath(slot, extras), { as });
            await text(page, "Add a note").click();
            await field(page, "Note").fill("By the window");
            await button(page, "Review booking").click();
            return page;
        }),
    );

    const OUTCOMES = ["That slot was just taken", "Your table is booked"];
    const outcomes = await Promise.all(
        pages.map(async (page) => {
            await button(page, "Confirm").click();
            return text(page, new RegExp(OUTCOMES.join("|"))).textContent();
        }),
    );
    expect(outcomes.toSorted()).toEqual(OUTCOMES);

    const loser = outcomes.indexOf(OUTCOMES[0]);
    const page = pages[loser];
    await expect(review(page).getByRole("radio")).toHaveText(["20:004 seats"]);
    await expect(field(page, "19:00, Full")).toBeDisabled();
    await choice(review(page), "20:00").click();
    await button(page, "Confirm").click();
    await expect(text(page, "Your table is booked")).toBeVisible();
    expect((await api.ok("GET /bookings", { as: diners[loser] })).items).toMatchObject([
        { slotId: later.id, partySize: 2, note: "By the window", ...extras },
    ]);
});

test("acceptance 6: a request waits until the manager confirms, and then a push arrives", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant({ instantBooking: false });
    const slot = api.given.slot(restaurant, "2027-01-08 19:00");
    const staff = await withMovableClock(
        await openApp(incomingPath(restaurant), { as: restaurant.manager }),
    );
    await expect(text(staff, "0 guests")).toBeVisible();

    const diner = await withMovableClock(
        await openApp(bookingPath(slot), { as: api.given.user() }),
    );
    await button(diner, "Review booking").click();
    await expect(review(diner)).toContainText("an answer by Fri 8 Jan 19:00");
    await expect(review(diner)).toContainText("Withdraw at any time while you wait");
    await expect(review(diner)).not.toContainText("17:00");
    await button(diner, "Send request").click();
    await button(diner, "My bookings").click();
    await expect(text(diner, "Requested")).toBeVisible();

    await pollUntil(text(staff, "Declined automatically in 7 h"));
    await button(staff, "Confirm").click();
    await expect(text(staff, "2 guests")).toBeVisible();

    await pollUntil(pushBanner(diner, "Booking confirmed"));
    await pushBanner(diner, "Booking confirmed").click();
    await expect(diner).toHaveURL(/\/bookings\/\d+$/);
    await expect(text(diner, "Confirmed")).toBeVisible();
    expect(await pushed(diner)).toMatchObject({ registered: true, shown: ["Booking confirmed"] });
});

test("acceptance 7: marking a visit for 4 as completed earns 200 points, with an entry", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    const diner = api.given.user({ displayName: "Aoki" });
    const booking = api.given.booking(diner, api.given.slot(restaurant, "2027-01-08 19:00"), {
        partySize: 4,
    });

    const staff = await withMovableClock(
        await openApp(incomingPath(restaurant), { as: restaurant.manager }),
    );
    await expect(staff.getByRole("button", { name: /^19:00.*Aoki.*4/ })).toBeVisible();
    await expect(button(staff, "Completed")).toBeHidden();
    await api.travelTo("2027-01-08 21:00");
    await pollUntil(button(staff, "Completed"));
    await button(staff, "Completed").click();
    await expect(button(staff, "No-show")).toBeHidden();
    await expect(text(staff, "Completed")).toBeVisible();

    const page = await openApp("/points", { as: diner });
    await expect(text(page, "200 pt")).toBeVisible();
    await expect(text(page, "+200")).toBeVisible();
    expect((await api.ok("GET /points", { as: diner })).items).toMatchObject([
        { delta: 200, bookingId: booking.id },
    ]);
});
