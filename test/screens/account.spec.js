import { button, expect, field, tab, test, text } from "../support/browser.js";
import { PASSWORD } from "../support/givens.js";

test("the welcome shows once, and the language chosen there is kept", async ({ openApp }) => {
    const page = await openApp("/", { stores: { settings: {} } });
    await page.getByRole("radio", { name: "日本語" }).click();
    await button(page, "スキップしてお店を探す").click();
    await expect(page).toHaveURL("/");
    await page.reload();
    await expect(tab(page, "ホーム")).toBeVisible();
});

test("a diner edits their details, and is asked before losing them", async ({ api, openApp }) => {
    const diner = api.given.user();
    const page = await openApp("/account", { as: diner });
    await button(page, "Name and phone").click();
    await field(page, "Phone number (optional)").fill("０９０ー１２３４ー５６７８");
    await button(page, "Back").click();
    await button(page, "Keep editing").click();
    await button(page, "Save").click();
    await expect(text(page, "090-1234-5678")).toBeVisible();

    await page.getByRole("radio", { name: "日本語" }).click();
    await expect.poll(() => api.ok("GET /me", { as: diner })).toMatchObject({ language: "ja" });
    await button(page, "ログアウト").click();
    await button(page.getByRole("dialog"), "ログアウト").click();
    await expect(text(page, "ようこそ")).toBeVisible();
    expect((await api.call("GET /me", { as: diner })).status).toBe(401);
});

test("a diner resets a forgotten password, changes it, and deletes the account", async ({
    api,
    openApp,
}) => {
    const diner = api.given.user();
    api.given.booking(diner, api.given.slot(api.given.restaurant(), "2027-01-09 19:00"));
    const page = await openApp("/account");
    await button(page, "Sign in").click();
    await field(page, "Email").fill(diner.email);
    await button(page, "Forgot your password?").click();
    await button(page, "Send me a code").click();
    await field(page, "New password").fill("a second phrase");
    await field(page, "Code").fill(api.mail.sent[0].text.match(/^\w{4} \w{4}$/m)[0]);
    await button(page, "Set password and sign in").click();

    await button(page, "Change password").click();
    await field(page, "Current password").fill("a second phrase");
    await field(page, "New password").fill(PASSWORD);
    await button(page, "Save").click();

    await button(page, "Delete account").click();
    await expect(text(page, "1 upcoming booking is cancelled")).toBeVisible();
    await field(page, "Password").fill(PASSWORD);
    await button(page, "Delete my account").click();
    await expect(text(page, "Your account was deleted")).toBeVisible();
    await expect(button(page, "Create account")).toBeVisible();
});
