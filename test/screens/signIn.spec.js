import { MINUTE } from "@soraseki/domain/time.js";
import { choice, pollUntil, withMovableClock } from "../support/bookingSteps.js";
import {
    button,
    disconnect,
    expect,
    expectAccessible,
    field,
    test,
    text,
} from "../support/browser.js";
import { PASSWORD } from "../support/givens.js";
import { restartWithRevokedToken, signIn } from "../support/steps.js";

test("a guest signs up with a role, stays signed in after a restart, and is told of each decision", async ({
    api,
    openApp,
}) => {
    const page = await openApp("/account");
    await button(page, "Write reports").click();
    await field(page, "Email").fill("Aoi@Example.com");
    await button(page, "I already have an account").click();
    await button(page, "New here? Create an account").click();
    await expect(field(page, "Email")).toHaveValue("Aoi@Example.com");
    await expect(choice(page, "Write reports")).toBeChecked();
    await field(page, "Name").fill("Aoi");
    await field(page, "Password").fill("short");
    await choice(page, "Manage a restaurant").click();
    await button(page, "Create account").click();
    await expect(text(page, "Use at least 8 characters")).toBeVisible();
    await expectAccessible(page);

    await field(page, "Password").fill(PASSWORD);
    await button(page, "Create account").click();
    await expect(page).toHaveURL("/account");
    await withMovableClock(page);
    await expect(text(page, "Waiting for approval")).toBeVisible();
    const { user } = await api.ok("POST /auth/signin", {
        body: { email: "aoi@example.com", password: PASSWORD },
    });
    expect(user).toMatchObject({ role: "manager", roleStatus: "pending" });

    const as = api.given.user({ role: "admin" });
    const reason = "We found no such restaurant";
    await api.ok(`POST /admin/users/${user.id}/reject`, { as, body: { reason } });
    await pollUntil(text(page, reason), MINUTE);
    // As the notice that stays, and as a toast.
    await expect(text(page, "Your application was not approved")).toHaveCount(2);

    await button(page, "Write reports").click();
    await Promise.all([page.waitForResponse(`${api.url}/me`), button(page, "Apply").click()]);
    await api.ok(`POST /admin/users/${user.id}/approve`, { as });
    await pollUntil(text(page, "Your application was approved"), MINUTE);
    await expect(text(page, "My reports")).toBeVisible();
});

test("a 401 leads to sign-in, which offers Retry while there is no connection", async ({
    api,
    openApp,
}) => {
    const diner = api.given.user();
    const page = await openApp("/bookings", { as: diner });
    await expect(text(page, "No upcoming bookings")).toBeVisible();
    await restartWithRevokedToken(page, api, diner);
    await expect(field(page, "Email")).toHaveValue(diner.email);
    expect(await page.evaluate(() => localStorage.getItem("soraseki-dev.token"))).toBeNull();

    const reconnect = await disconnect(page, api);
    await signIn(page, diner);
    await expect(text(page, "No connection")).toBeVisible();
    await reconnect();
    await button(page, "Retry").click();
    await expect(page).toHaveURL("/bookings");
});
