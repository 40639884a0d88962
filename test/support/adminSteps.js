import { button, expect } from "./browser.js";

// On any admin screen that offers the decision.
export const decide = async (page, verb, name, reason) => {
    const dialog = page.getByRole("dialog");
    await button(page, `${verb}: ${name}`).click();
    if (reason) await dialog.getByRole("textbox").fill(reason);
    await button(dialog, verb).click();
    await expect(dialog).toBeHidden();
};
