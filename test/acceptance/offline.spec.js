import { button, expect, expectAccessible, tab, test, text } from "../support/browser.js";
import { expectKept, restartOffline } from "../support/offlineSteps.js";
import { signIn } from "../support/steps.js";

const brightnessOf = (page) => expect.poll(() => page.evaluate(() => window.screenBrightness));

test("acceptance 9: a bookmarked restaurant's coupons open offline, after a restart too", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant();
    api.given.coupon(restaurant);
    api.given.coupon(restaurant, { title: "Free dessert", conditions: "With any main dish." });
    const page = await openApp(`/restaurants/${restaurant.id}`);
    await button(page, "Save Test Kitchen").click();
    await signIn(page, api.given.user());
    await expect(button(page, "Remove Test Kitchen from Saved")).toBeVisible();
    await expectKept(page, "Free dessert");

    await page.context().setOffline(true);
    await button(page, "Back").click();
    await tab(page, "Saved").click();
    await text(page, "First drink free").click();
    for (const words of ["Test Kitchen", "One drink for each guest.", "31 Dec 2027"]) {
        await expect(text(page, words)).toBeVisible();
    }
    await brightnessOf(page).toBe("raised");
    await button(page, "Back").click();
    await brightnessOf(page).toBe("normal");

    await page.goto("about:blank");
    await page.context().setOffline(false);
    await restartOffline(page, api, "/saved");
    await expect(text(page, "No connection")).toBeVisible();
    await expectAccessible(page);
    await text(page, "Free dessert").click();
    await expect(text(page, "With any main dish.")).toBeVisible();
    await expect(text(page, "この画面をスタッフにお見せください")).toBeVisible();
    await expectAccessible(page);
});
