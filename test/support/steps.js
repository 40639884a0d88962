import { button, field } from "./browser.js";
import { PASSWORD } from "./givens.js";

// On the sign-in screen.
export const signIn = async (page, { email }) => {
    await field(page, "Email").fill(email);
    await field(page, "Password").fill(PASSWORD);
    await button(page, "Sign in").click();
};

// The app is closed meanwhile, or a call in flight could meet the 401 before the restart.
export const restartWithRevokedToken = async (page, api, user) => {
    const address = page.url();
    await page.goto("about:blank");
    await api.ok("POST /auth/signout", { as: user });
    await page.goto(address);
};
