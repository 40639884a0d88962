import { decide } from "../support/adminSteps.js";
import {
    button,
    disconnect,
    expect,
    expectAccessible,
    field,
    tab,
    test,
    text,
} from "../support/browser.js";
import { row } from "../support/editorSteps.js";
import { givenPhotos, givenReports } from "../support/pageContent.js";

test("an admin reads a pending page and approves it, and a rejection's reason survives a lost connection", async ({
    api,
    openApp,
}) => {
    const { given, ok } = api;
    given.course(given.restaurant({ name: "Second Branch", status: "pending" }));
    const manager = given.user({ displayName: "Mika", role: "manager", roleStatus: "pending" });
    given.restaurant({ manager, name: "Mika's Draft", status: "draft" });
    given.user({ displayName: "Ren", role: "reporter", roleStatus: "pending" });

    const page = await openApp("/admin", { as: given.user({ role: "admin" }) });
    await expect(text(page, "Mika's Draft")).toBeVisible();
    await expectAccessible(page);
    await text(page, "Second Branch").click();
    await expect(text(page, "Chef's course")).toBeVisible();
    await button(page, "Back").click();
    await decide(page, "Approve", "Second Branch");
    expect((await ok("GET /home")).newest).toMatchObject([{ name: "Second Branch" }]);

    await page.getByRole("checkbox", { name: "Managers 1" }).click();
    await expect(text(page, "Ren")).toBeHidden();
    await button(page, "Reject: Mika").click();
    await button(page, "Reject").click();
    await expect(text(page, "Required")).toBeVisible();
    await field(page, "Reason").fill("We could not reach you.");
    const reconnect = await disconnect(page, api);
    await button(page, "Reject").click();
    await expect(text(page, "No connection")).toBeVisible();
    await reconnect();
    await button(page, "Retry").click();
    await expect(text(page, "No managers waiting")).toBeVisible();
    expect((await ok("GET /me", { as: manager })).rejectionReason).toBe("We could not reach you.");

    await button(page, "Show the whole queue").click();
    await decide(page, "Approve", "Ren");
    await expect(text(page, "Nothing is waiting")).toBeVisible();
});

test("an admin marks a restaurant as trending, hides it and its content, and brings all back", async ({
    api,
    openApp,
}) => {
    const { given, ok } = api;
    const restaurant = given.restaurant({ name: "Sora" });
    given.restaurant({ name: "Umi" });
    given.coupon(restaurant);
    givenReports(api, restaurant, 1);
    await givenPhotos(api, restaurant, ["food"]);
    const items = { Photos: "Sora's photo", Coupons: "First drink free", Reports: "Visit 1" };
    const dinersPage = () => ok(`GET /restaurants/${restaurant.id}`);

    const page = await openApp("/admin", { as: given.user({ role: "admin" }) });
    await button(page, "Trending").click();
    await expect(text(page, "Nothing is trending")).toBeVisible();
    await field(page, "Name, address or phone").fill("ＳＯＲＡ");
    await field(page, "Trending: Sora").click();
    await expect(field(page, "Trending: Sora")).toBeChecked();
    await expect(text(page, "Umi")).toBeHidden();
    const whole = await dinersPage();
    expect(whole.trending).toBe(true);

    await text(page, "Sora").click();
    await row(page, "Photos").click();
    for (const [kind, name] of Object.entries(items)) {
        await tab(page, kind).click();
        await decide(page, "Hide", name);
        await expect(button(page, `Show again: ${name}`)).toBeVisible();
    }
    await expectAccessible(page);
    expect(await dinersPage()).toMatchObject({ photos: [], coupons: [], reports: [] });
    await button(page, "Back").click();
    await decide(page, "Hide", "Sora", "Closed for repairs.");

    await button(page, "Back").click();
    await button(page, "Back").click();
    await button(page, "Hidden").click();
    await expect(text(page, "Closed for repairs.")).toBeVisible();
    for (const [kind, name] of Object.entries({ Restaurants: "Sora", ...items })) {
        await tab(page, kind).click();
        await decide(page, "Show again", name);
        await expect(text(page, "None are hidden")).toBeVisible();
    }
    expect(await dinersPage()).toEqual(whole);
});

test("an admin finds an account, and suspends and restores it with its history in view", async ({
    api,
    openApp,
}) => {
    const { given, ok } = api;
    const diner = given.user({ displayName: "Aoi", phone: "+819012345678" });
    given.booking(diner, given.slot(given.restaurant(), "2027-01-08 19:00"));
    given.points(diner, 520);
    const { code } = await ok("POST /vouchers/convert", { as: diner });

    const page = await openApp("/admin/accounts", { as: given.user({ role: "admin" }) });
    await expect(text(page, "Admin")).toBeVisible();
    await field(page, "Name, email or phone").fill("090-1234-5678");
    await expect(text(page, "Admin")).toBeHidden();
    await text(page, "Aoi").click();
    await tab(page, "Vouchers").click();
    await expect(text(page, `•••• •••• ${code.slice(-4)}`)).toBeVisible();
    await tab(page, "Bookings").click();
    await expect(text(page, "Confirmed")).toBeVisible();
    await decide(page, "Suspend", "Aoi", "Books and never comes.");
    await expect(text(page, "Cancelled")).toBeVisible();

    await tab(page, "Profile").click();
    await expect(text(page, "Books and never comes.")).toBeVisible();
    await expectAccessible(page);
    await tab(page, "Points").click();
    await expect(text(page, "+520")).toBeVisible();
    await expect(text(page, "Frozen while suspended")).toBeVisible();
    await decide(page, "Restore", "Aoi");
    await expect(text(page, "Frozen while suspended")).toBeHidden();
});
