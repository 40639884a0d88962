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

test("a guest signs up with a role, and stays signed in after a restart", async ({
    api,
    openApp,
}) => {
    const page = await openApp("/bookings");
    await button(page, "Sign in").click();
    await button(page, "New here? Create an account").click();
    await field(page, "Name").fill("Aoi");
    await field(page, "Email").fill("Aoi@Example.com");
    await field(page, "Password").fill("short");
    await page.getByRole("radio", { name: "Write reports" }).click();
    await button(page, "Create account").click();
    await expect(text(page, "Use at least 8 characters")).toBeVisible();
    await expectAccessible(page);

    await field(page, "Password").fill(PASSWORD);
    await button(page, "Create account").click();
    await expect(page).toHaveURL("/account");
    await page.reload();
    await expect(text(page, "Waiting for approval")).toBeVisible();
    const { user } = await api.ok("POST /auth/signin", {
        body: { email: "aoi@example.com", password: PASSWORD },
    });
    expect(user).toMatchObject({ role: "reporter", roleStatus: "pending" });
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
