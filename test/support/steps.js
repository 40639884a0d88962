import { button, field } from "./browser.js";
import { PASSWORD } from "./givens.js";

// On the sign-in screen.
export const signIn = async (page, { email }) => {
    await field(page, "Email").fill(email);
    await field(page, "Password").fill(PASSWORD);
    await button(page, "Sign in").click();
};
