import { button, expect, expectAccessible, field, test, text } from "../support/browser.js";

test("acceptance 8: 520 points convert to a voucher and leave 20; 499 cannot convert", async ({
    api,
    openApp,
}) => {
    const [enough, short] = [api.given.user(), api.given.user()];
    api.given.points(enough, 520);
    api.given.points(short, 499);

    const page = await openApp("/account", { as: enough });
    await page.getByRole("button", { name: "520 pt" }).click();
    await button(page, "Convert to meal voucher").click();
    await button(page, "Convert").click();
    await expect(text(page, "¥500 meal voucher")).toBeVisible();
    await expect(text(page, "20 pt")).toBeVisible();

    const other = await openApp("/points", { as: short });
    await expect(text(other, "+499")).toBeVisible();
    await expect(button(other, "Convert to meal voucher")).toBeDisabled();
    await expectAccessible(other);
});

test("Retry after a lost reply converts once, and a manager redeems the voucher once", async ({
    api,
    openApp,
}) => {
    const diner = api.given.user();
    api.given.points(diner, 1000);
    const page = await openApp("/points", { as: diner });
    await page.route("**/vouchers/convert", (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    });
    await button(page, "Convert to meal voucher").click();
    await button(page, "Convert").click();
    await button(page, "Retry").click();
    await expect(text(page, "500 pt")).toBeVisible();
    const code = await text(page, /^\w{4} \w{4} \w{4}$/).textContent();

    const { id, manager } = api.given.restaurant();
    const till = await openApp(`/manager/restaurants/${id}/redeem`, { as: manager });
    for (const answer of ["¥500 off", /already used/]) {
        await field(till, "Voucher code").fill(code.toLowerCase());
        await button(till, "Redeem").click();
        await expect(text(till, answer)).toBeVisible();
    }
    await expect(text(till, "¥500 off")).toBeHidden();
});
