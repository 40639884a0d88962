import { choice } from "../support/bookingSteps.js";
import { button, expect, expectAccessible, field, test, text } from "../support/browser.js";
import { pickPhotos, row } from "../support/editorSteps.js";
import { givenReports } from "../support/pageContent.js";
import { jpeg } from "../support/pictures.js";
import { signIn } from "../support/steps.js";

test("a report's draft survives a restart, and is published once though the reply is lost", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant({ name: "ラーメン空" });
    const page = await openApp("/reports", { as: api.given.user({ role: "reporter" }) });
    await button(page, "Write a report").click();
    await field(page, "Report").fill("𠮷".repeat(99));
    await expect(text(page, "99 / 3,000")).toBeVisible();
    await button(page, "Publish").click();
    await expect(text(page, "Choose the restaurant that you visited")).toBeVisible();
    await expect(text(page, "Use at least 100 characters")).toBeVisible();

    await button(page, "Choose a restaurant").click();
    const search = field(page, "Name, station or genre");
    await search.fill("sushi");
    await expect(text(page, "No restaurant matches")).toBeVisible();
    // The sheet stays tall, so its field does not move as the matches change.
    await expect.poll(async () => (await search.boundingBox()).y).toBeLessThan(150);
    await search.fill("ﾗｰﾒﾝ");
    await row(page, "ラーメン空").click();
    await button(page, "Visit date: 8 Jan 2027").click();
    await expect(choice(page, /^9 Jan/)).toBeDisabled();
    await choice(page, /^6 Jan/).click();
    await field(page, "Title").fill("Worth the queue");
    await field(page, "Report").fill("𠮷".repeat(100));
    await pickPhotos(page, [Buffer.from("not a picture")]);
    await expect(button(page, "Retry or remove failed photos")).toBeDisabled();
    await button(page, "Leave this photo out").click();
    await pickPhotos(page, Array(11).fill(await jpeg(40, 30)));
    await expect(text(page, "10 / 10")).toBeVisible();
    await expect(button(page, "Add photos")).toBeHidden();
    await button(page, "Remove photo 1").click();
    await expectAccessible(page);

    const loseReply = async (route) => {
        await route.fetch();
        await route.abort();
    };
    await page.route(`${api.url}/reports`, loseReply, { times: 1 });
    await button(page, "Publish").click();
    await expect(text(page, "No connection")).toBeVisible();
    await button(page, "Back").click();
    await page.reload();
    await text(page, "ラーメン空 · 100 characters · 9 photos").click();
    await button(page, "Publish").click();
    await expect(button(page, "Write a report")).toBeVisible();
    await expect(text(page, "Published")).toBeVisible();

    const { reports } = await api.ok(`GET /restaurants/${restaurant.id}`);
    expect(reports).toMatchObject([{ title: "Worth the queue", visitDate: "2027-01-06" }]);
    expect(reports[0].photos).toHaveLength(9);
});

test("a draft stays with its account and its restaurant, and an unseen report says why", async ({
    api,
    openApp,
}) => {
    const { given } = api;
    const [sora, umi] = ["Sora", "Umi"].map((name) => given.restaurant({ name }));
    const [author, other] = [given.user({ role: "reporter" }), given.user({ role: "reporter" })];
    const hidden = { status: "hidden", moderationReason: "Names a member of staff." };
    givenReports(api, sora, 1, { reporterId: other.id, ...hidden });
    givenReports(api, given.restaurant({ status: "hidden" }), 1, { reporterId: other.id });
    const page = await openApp(`/reports/new?restaurantId=${sora.id}`, { as: author });
    const switchTo = async (account) => {
        await page.goto("/account");
        await row(page, "Sign out").click();
        await button(page.getByRole("dialog"), "Sign out").click();
        await button(page, "Sign in").click();
        await signIn(page, account);
        await row(page, "My reports").click();
    };

    await field(page, "Title").fill("Half a thought");
    await expect(text(page, "Draft saved on this phone")).toBeVisible();
    await switchTo(other);
    await expect(text(page, "Hidden")).toBeVisible();
    await expect(text(page, "Names a member of staff.")).toBeVisible();
    await expect(text(page, "Not shown")).toBeVisible();
    await expect(text(page, "Half a thought")).toBeHidden();
    await switchTo(author);
    await expect(text(page, "Half a thought")).toBeVisible();
    await expect(text(page, "Sora · No text yet")).toBeVisible();

    await page.goto(`/reports/new?restaurantId=${umi.id}`);
    await expect(text(page, "This draft is not about Umi.")).toBeVisible();
    await expect(row(page, "Sora")).toBeVisible();
    await button(page, "Start over").click();
    await button(page, "Discard").click();
    await expect(row(page, "Umi")).toBeVisible();
    await page.reload();
    await expect(field(page, "Title")).toHaveValue("");
});
