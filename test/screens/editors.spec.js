import { everyDay } from "@soraseki/dev/demo/records.js";
import {
    hideRestaurant,
    rejectRestaurant,
} from "@soraseki/server/features/listings/statusActions.js";
import {
    button,
    disconnect,
    expect,
    expectAccessible,
    field,
    test,
    text,
} from "../support/browser.js";
import * as steps from "../support/editorSteps.js";
import { jpeg } from "../support/pictures.js";

const { row } = steps;

const listingOf = (api, { id, manager }) =>
    api.ok(`GET /manager/restaurants/${id}`, { as: manager });

test("a new manager follows the checklist to a live restaurant", async ({ api, openApp }) => {
    const page = await openApp("/manager", {
        as: api.given.user({ role: "manager" }),
        hasMap: false,
    });
    await steps.addRestaurant(page, { name: "麺屋 月影" });
    await expect(text(page, "1 of 4 done")).toBeVisible();
    await steps.setHours(page);
    await steps.addPhoto(page);
    await expect(text(page, "3 of 4 done")).toBeVisible();
    await expectAccessible(page);

    await button(page, "Preview").click();
    await expect(button(page, "Book a table")).toBeVisible();
    await button(page, "Back").click();
    // A slot that is sold out has no seats on sale.
    api.given.booking(api.given.user(), api.given.slot({ id: 1 }, "2027-01-09 18:00", 2), {
        partySize: 2,
    });
    await steps.publish(page);
    await expect(text(page, "No seats are on sale")).toBeVisible();
    await steps.openSlots(page);
    await expect(row(page, "Slot calendar Seats on sale")).toBeVisible();
    expect((await api.ok("GET /home")).newest).toMatchObject([
        {
            name: "麺屋 月影",
            genres: ["ramen"],
            instantBooking: true,
            nearestStation: { name: "新宿" },
        },
    ]);
});

test("the profile keeps what was typed through a mistake, Back and a failed save", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant({ lat: 35.6895, lng: 139.7 });
    const page = await openApp(`/manager/restaurants/${restaurant.id}/profile`, {
        as: restaurant.manager,
    });
    await field(page, "Phone").fill("1234");
    await page
        .getByRole("region", { name: "Map for placing the pin" })
        .click({ position: { x: 230, y: 90 } });
    await expect(page.getByRole("radio", { name: "Shinjuku", exact: true })).toBeChecked();
    await button(page, "I'm there now").click();
    await expect(page.getByRole("radio", { name: "Tokyo", exact: true })).toBeChecked();
    await field(page, "Walk in metres").fill("４１０");
    await expect(field(page, "Minutes")).toHaveValue("6");
    await field(page, "Online booking").click();
    await button(page, "Save").click();
    await expect(text(page, /^Enter a Japanese phone number/)).toBeVisible();
    await expectAccessible(page);

    await field(page, "Phone").fill("０５０ー１２３４ー５６７８");
    await button(page, "Back").click();
    await button(page, "Keep editing").click();
    const reconnect = await disconnect(page, api);
    await button(page, "Save").click();
    await expect(text(page, "No connection")).toBeVisible();
    await reconnect();
    await button(page, "Retry").click();
    await expect(page).toHaveURL("/");
    expect(await listingOf(api, restaurant)).toMatchObject({
        phone: "+815012345678",
        instantBooking: false,
        nearestStation: { name: "東京", walkMeters: 410, walkMinutes: 6 },
    });
});

test("hours are copied to other days, and a booking that they cut off is listed", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant({ hours: everyDay("17:00", "23:00") });
    const diner = api.given.user({ displayName: "Mori" });
    api.given.booking(diner, api.given.slot(restaurant, "2027-01-20 19:00"));
    const page = await openApp(`/manager/restaurants/${restaurant.id}/hours`, {
        as: restaurant.manager,
    });

    const friday = page.getByRole("group", { name: "Friday" });
    await field(friday, "Closes").fill("26:00");
    await expect(text(friday, "Closes at 02:00 the next day")).toBeVisible();
    await button(page, "Add hours on Friday").click();
    await field(friday, "Opens").last().fill("1130");
    await field(friday, "Closes").last().fill("18");
    await button(page, "Save").click();
    await expect(text(friday, "Overlaps 11:30–18:00")).toBeVisible();
    await expectAccessible(page);
    await field(friday, "Closes").last().fill("14");
    await expect(friday.getByRole("alert")).toBeHidden();

    await button(page, "Copy Friday's hours").click();
    await page.getByRole("checkbox", { name: "Sun" }).click();
    await button(page, "Copy").click();
    for (const day of [20, 21]) await field(page, `Closed on ${day} Jan 2027`).click();
    await button(page, "Reopen 21 Jan 2027").click();
    await button(page, "Save").click();
    await expect(row(page, "Mori")).toBeVisible();

    const { hours, closedDates } = await listingOf(api, restaurant);
    const closingOn = (day) =>
        hours.filter(({ weekday }) => weekday === day).map(({ closes }) => closes);
    expect([closingOn(0), closingOn(6)]).toEqual([["23:00"], ["14:00", "02:00"]]);
    expect(closedDates).toEqual(["2027-01-20"]);
});

test("photos are retried or refused one by one, then arranged and deleted", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    const page = await openApp(`/manager/restaurants/${restaurant.id}/photos`, {
        as: restaurant.manager,
    });
    await expect(text(page, "No photos yet")).toBeVisible();
    const reconnect = await disconnect(page, api);
    await steps.pickPhotos(page, [await jpeg(), Buffer.from("Dear diary"), await jpeg()]);
    await expect(text(page, "No connection")).toHaveCount(3);
    await button(page, "Back").click();
    await button(page, "Stay").click();
    await reconnect();
    await button(page, "Retry all").click();
    await expect(text(page, /^This file is not an image/)).toBeVisible();

    await button(page, "Photo 2 · Food").click();
    await page.getByRole("radio", { name: "Interior" }).click();
    await button(page, "Set as cover").click();
    await button(page, "Done").click();
    await expect(button(page, "Photo 1 · Interior · Cover")).toBeVisible();
    await button(page, "Photo 2 · Food").click();
    await button(page, "Delete photo").click();
    await button(page, "Delete").click();
    await expect(text(page, "1 of 50 photos")).toBeVisible();
    await expectAccessible(page);
    expect((await listingOf(api, restaurant)).photos).toMatchObject([{ kind: "interior" }]);
});

test("a course and a coupon are added, changed and deleted", async ({ api, openApp }) => {
    const restaurant = api.given.restaurant();
    const page = await openApp("/manager", { as: restaurant.manager });
    await row(page, "Courses").click();
    await button(page, "Add a course").click();
    await field(page, "Course name").fill("Omakase");
    await field(page, "Price per person").fill("３，８００円");
    await button(page, "Save").click();
    await expect(text(page, "¥3,800")).toBeVisible();
    const slowSave = await steps.holdNextRequest(page, `${api.url}/manager/courses/*`);
    await row(page, "Omakase").click();
    await button(page, "Save").click();
    await button(page, "Back").click();
    await (await slowSave()).abort();
    await expect(text(page, "Not saved: No connection")).toBeVisible();
    await button(page, "Delete Omakase").click();
    await button(page, "Delete").click();
    await expect(text(page, "No courses yet")).toBeVisible();

    await button(page, "Back").click();
    await row(page, "Coupons").click();
    await button(page, "Add a coupon").click();
    await field(page, "Coupon title").fill("Free egg");
    await button(page, "Save").click();
    await expect(text(page, "On offer")).toBeVisible();
    await row(page, "Free egg").click();
    await field(page, "Attach when booking").click();
    await field(page, "Offer it to diners").click();
    await button(page, "Save").click();
    await expect(text(page, "Paused")).toBeVisible();
    expect((await listingOf(api, restaurant)).coupons).toMatchObject([
        { title: "Free egg", validFrom: "2027-01-08", active: false, mustMentionAtBooking: true },
    ]);

    api.db.exec("DELETE FROM coupons");
    await row(page, "Free egg").click();
    await expect(text(page, /^This was deleted meanwhile/)).toBeVisible();
});

test("a manager of several restaurants sees what an admin said, and deletes a draft", async ({
    api,
    openApp,
}) => {
    const first = api.given.restaurant();
    const { manager } = first;
    const second = api.given.restaurant({ manager, name: "Annex", status: "pending" });
    api.given.restaurant({ manager, name: "Mistake", status: "draft" });
    api.given.coupon(first, { hidden: true, moderationReason: "The terms are unclear" });
    api.app.context.supportEmail = "help@example.com";
    hideRestaurant(api, first.id, "Reported as closed");
    rejectRestaurant(api, second.id, "The address is incomplete");

    const page = await openApp("/manager", { as: manager });
    await expect(text(page, /Reported as closed/)).toBeVisible();
    await expect(text(page, /then contact help@example.com/)).toBeVisible();
    await row(page, "Coupons.*1 hidden by an admin").click();
    await expect(text(page, "The terms are unclear")).toBeVisible();
    await button(page, "Back").click();
    await button(page, "Switch or add").click();
    await page.getByRole("radio", { name: "Annex" }).click();
    await expect(text(page, /The address is incomplete/)).toBeVisible();
    await steps.publish(page, "In review");

    await button(page, "Switch or add").click();
    await page.getByRole("radio", { name: "Mistake" }).click();
    await button(page, "Delete this draft").click();
    await button(page, "Delete").click();
    await expect(page.getByRole("heading", { name: "Test Kitchen" })).toBeVisible();
});
