import { button, expect, test, text } from "../support/browser.js";
import { changeChip, checkbox } from "../support/searchSteps.js";
import { signIn } from "../support/steps.js";

test("a confirmed table is four taps from Home", async ({ api, openApp }) => {
    api.given.slot(api.given.restaurant(), "2027-01-08 19:00");
    const page = await openApp("/", { as: api.given.user() });
    for (const name of ["Book now", "Book 19:00 at Test Kitchen", "Review booking", "Confirm"])
        await button(page, name).tap();
    await expect(text(page, "Your table is booked")).toBeVisible();
});

test("a guest goes from Book now, by a genre and sign-in, to a table in My bookings", async ({
    api,
    openApp,
}) => {
    api.given.slot(api.given.restaurant(), "2027-01-08 19:00");
    api.given.slot(api.given.restaurant({ name: "Menya", genres: ["ramen"] }), "2027-01-08 13:00");
    const page = await openApp("/");
    await button(page, "Book now").click();
    await changeChip(page, "Genre", checkbox(page, "Ramen"));
    await expect(button(page, "Book 19:00 at Test Kitchen")).toBeHidden();
    await button(page, "Book 13:00 at Menya").click();
    await button(page, "Review booking").click();
    await signIn(page, api.given.user());
    await expect(text(page, "Starts within 2 hours")).toBeVisible();
    await button(page, "Confirm").click();
    await button(page, "My bookings").click();
    await expect(
        page.getByRole("button", { name: /Confirmed.*Menya.*Fri 8 Jan 13:00/ }),
    ).toBeVisible();
});
