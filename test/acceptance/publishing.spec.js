import { decide } from "../support/adminSteps.js";
import { choice, reviewAndSend } from "../support/bookingSteps.js";
import { button, expect, field, tab, test, text } from "../support/browser.js";
import {
    addPhoto,
    addRestaurant,
    openSlots,
    publish,
    row,
    setHours,
} from "../support/editorSteps.js";
import { PASSWORD } from "../support/givens.js";
import { runProgram } from "../support/programs.js";

test("acceptance 1: from an empty database, an approved manager's restaurant is under New, and is booked", async ({
    api,
    openApp,
}) => {
    const signUp = async (name, purpose = "Find and book tables") => {
        const page = await openApp("/");
        await tab(page, "Account").click();
        await button(page, "Create account").click();
        await field(page, "Name").fill(name);
        await field(page, "Email").fill(`${name}@example.com`);
        await field(page, "Password").fill(PASSWORD);
        await choice(page, purpose).click();
        await button(page, "Create account").click();
        await expect(text(page, name)).toBeVisible();
        return page;
    };

    const manager = await signUp("Mika", "Manage a restaurant");
    await expect(text(manager, "Waiting for approval")).toBeVisible();

    const admin = await signUp("Ren");
    const command = ["server/commands/makeAdmin.js", "ren@example.com"];
    expect((await runProgram(command, { DATA_DIR: api.folder })).code).toBe(0);
    await admin.reload();
    await row(admin, "Admin queue").click();
    await decide(admin, "Approve", "Mika");
    await expect(text(admin, "Nothing is waiting")).toBeVisible();

    await tab(manager, "Home").click();
    await tab(manager, "Account").click();
    await expect(text(manager, "Waiting for approval")).toBeHidden();
    await row(manager, "My restaurants").click();
    await addRestaurant(manager, { name: "Menya Sora" });
    await setHours(manager);
    await addPhoto(manager);
    await openSlots(manager);
    await publish(manager);

    const diner = await signUp("Aoi");
    await tab(diner, "Home").click();
    await row(diner.getByRole("region", { name: "New" }), "Menya Sora").click();
    await button(diner, "Book a table").click();
    await choice(diner, /^19:00/).click();
    await reviewAndSend(diner);
    await expect(text(diner, "Your table is booked")).toBeVisible();

    await row(manager, "Bookings").click();
    await expect(row(manager, "19:00 Confirmed Aoi 2 people")).toBeVisible();
});
