import { everyDay } from "@soraseki/dev/demo/records.js";
import {
    button,
    disconnect,
    expect,
    expectAccessible,
    field,
    test,
    text,
} from "../support/browser.js";
import { holdNextRequest, row } from "../support/editorSteps.js";
import { dinnerPattern } from "../support/patterns.js";

const seatsOnSale = async (api, restaurant, date) => {
    const { items } = await api.ok(`GET /restaurants/${restaurant.id}/slots?date=${date}`);
    return items.map(({ seatsLeft }) => seatsLeft);
};

// Saturday has twenty seats at 18:00, four of them booked, and twenty at 20:00.
const openSaturday = async (api, openApp) => {
    const restaurant = api.given.restaurant();
    const [as, base] = [restaurant.manager, `/manager/restaurants/${restaurant.id}`];
    const six = api.given.slot(restaurant, "2027-01-09 18:00", 20);
    api.given.booking(api.given.user({ displayName: "Mori" }), six, { partySize: 4 });
    await api.ok(`PUT ${base}/slot-pattern`, { as, body: dinnerPattern() });

    const page = await openApp(`${base}/slots`, { as });
    await button(page, "Sat 9 Jan · 36 seats on sale").click();
    return { page, onSale: () => seatsOnSale(api, restaurant, "2027-01-09") };
};

test("a new manager opens a month of dinner slots in under ten taps", async ({ api, openApp }) => {
    const restaurant = api.given.restaurant({
        hours: [...everyDay("11:30", "14:00"), ...everyDay("18:00", "22:00")],
    });
    const page = await openApp(`/manager/restaurants/${restaurant.id}/slots`, {
        as: restaurant.manager,
    });
    let taps = 0;
    const tap = (target) => target.click().then(() => (taps += 1));

    await tap(button(page, "Set up weekly pattern"));
    await tap(field(page, "Seats in the room"));
    await page.keyboard.type("20");
    await tap(button(page, "Remove Lunch"));
    const intervals = page
        .getByRole("radiogroup", { name: "Seat guests every" })
        .getByRole("radio");
    await expect(intervals).toHaveText([/15 min.*3/, /30 min.*5/, /1 h.*10/, /2 h.*20/]);
    await expect(intervals.nth(2)).toBeChecked();
    await tap(intervals.nth(3));
    await expectAccessible(page);
    await tap(button(page, "Open 90 days of slots"));

    await expect(text(page, "90 days open")).toBeVisible();
    await expectAccessible(page);
    expect(taps).toBeLessThan(10);
    const { items: days } = await api.ok(`GET /restaurants/${restaurant.id}/days`);
    expect(days.slice(0, 31).map(({ largestParty }) => largestParty)).toEqual(Array(31).fill(20));
    expect(await seatsOnSale(api, restaurant, "2027-02-08")).toEqual([20, 20]);
});

test("rapid seat taps all count on a slow line, and one that fails is shown and undone", async ({
    api,
    openApp,
}) => {
    const { page, onSale } = await openSaturday(api, openApp);
    const stepper = page.getByRole("group", { name: "seats left at 18:00" });
    const fewer = button(page, "Decrease seats left at 18:00");

    let clearLine;
    const lineIsClear = new Promise((resolve) => (clearLine = resolve));
    await page.route("**/seats", (route) => lineIsClear.then(() => route.fallback()));
    await fewer.click({ clickCount: 5 });
    await expect(stepper).toContainText("11");
    clearLine();
    await expect.poll(onSale).toEqual([11, 20]);

    await disconnect(page, api);
    await fewer.click();
    await expect(text(page, "A change was not saved")).toBeVisible();
    await expect(stepper).toContainText("11");
});

test("a manager edits a day, closes and reopens it, and hands it back to the pattern", async ({
    api,
    openApp,
}) => {
    const { page, onSale } = await openSaturday(api, openApp);

    await button(page, "Add a slot").click();
    await field(page, "Time").fill("２０：００");
    await field(page, "Seats").fill("6");
    await button(page, "Add").click();
    await expect(text(page, "There is already a slot at that time")).toBeVisible();
    await field(page, "Time").fill("2500");
    await button(page, "Add").click();
    await expect(text(page, "Sun 01:00 (Sat night)")).toBeVisible();

    await button(page, "Edit the 20:00 slot").click();
    await button(page, "Remove slot").click();
    await button(page, "Edit the 18:00 slot").click();
    await expect(button(page, "Remove slot")).toBeDisabled();
    await row(page, "Seats 4 seats booked").click();
    await field(page, "Seats").fill("3");
    await button(page, "Save").click();
    await expect(page.getByRole("alert")).toContainText("the 4 already booked");
    await button(page, "Cancel").click();
    await button(page, "Stop sales").click();
    await expect(text(page, "Stopped")).toBeVisible();
    expect(await onSale()).toEqual([6]);

    await button(page, "Close this date").dblclick();
    await expect(row(page, "Mori Sat 9 Jan 18:00 4 people")).toBeVisible();
    expect(await onSale()).toEqual([]);
    await expectAccessible(page);

    await button(page, "Reopen date").click();
    await button(page, "Reset").click();
    await button(page, "Reset day").click();
    await button(page, "Back").click();
    await expect(button(page, "Sat 9 Jan · 36 seats on sale")).toBeVisible();
});

test("the pattern editor says what is wrong, and guards what was typed", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant({
        hours: everyDay("11:00", "23:00"),
        onlineBooking: false,
    });
    const page = await openApp(`/manager/restaurants/${restaurant.id}/slots`, {
        as: restaurant.manager,
    });
    const [lastLunch, lastDinner] = [0, 1].map((place) => field(page, "Last seating").nth(place));
    const overlap = text(page, "These times overlap another sitting on the same day");

    await button(page, "Set up").click();
    await field(page, "Online booking").click();
    await button(page, "Save").click();
    await expect(text(page, "Not on sale")).toBeVisible();
    await expect(text(page, /^Online booking is off/)).toBeHidden();

    await button(page, "Set up weekly pattern").click();
    await lastLunch.fill("1730");
    await button(page, "Open 90 days of slots").click();
    await expect(text(page, "Required")).toBeVisible();
    await expect(overlap).toBeVisible();
    await button(page, "Back").click();
    await button(page, "Keep editing").click();

    await field(page, "Seats in the room").fill("１２席");
    await button(page, "Remove Lunch").click();
    await expect(overlap).toBeHidden();
    await button(page, "Add a sitting").click();
    await expect(field(page, "First seating").last()).toHaveValue("11:00");
    await button(page, "Match opening hours").click();
    await lastDinner.fill("24:00");
    await expect(page.getByText("outside your opening hours")).toBeVisible();

    // A slow save leaves the manager wherever they have gone meanwhile.
    const slowSave = await holdNextRequest(page, `${api.url}/**/slot-pattern`);
    await button(page, "Open 90 days of slots").click();
    await button(page, "Back").click();
    await button(page, "Sat 9 Jan · No slots").click();
    await (await slowSave()).fallback();
    await expect(text(page, "Weekly pattern saved")).toBeVisible();
    await expect(button(page, "Edit the 11:00 slot")).toBeVisible();
    await button(page, "Back").click();

    await button(page, "Delete weekly pattern").click();
    await button(page, "Delete").click();
    await expect(text(page, "Not on sale")).toBeVisible();
});
