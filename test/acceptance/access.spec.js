import { button, expect, expectAccessible, test, text } from "../support/browser.js";
import { mark, middleOf, NEAR_KANDA } from "../support/mapSteps.js";

test("acceptance 11: Access shows the station, the walking line and the minutes", async ({
    api,
    openApp,
}) => {
    const restaurant = api.given.restaurant(NEAR_KANDA);
    const page = await openApp(`/restaurants/${restaurant.id}`);

    await button(page, "Open the Access map").click();

    for (const words of ["From Kanda Station", "6 min walk", "455 m", NEAR_KANDA.address])
        await expect(text(page, words)).toBeInViewport();
    await expect(mark(page, "Kanda Station")).toBeInViewport({ ratio: 1 });
    await expect(mark(page, "Test Kitchen")).toBeInViewport({ ratio: 1 });

    const station = await middleOf(mark(page, "Kanda Station"));
    const door = await middleOf(mark(page, "Test Kitchen"));
    const line = await page
        .locator(".walking-line:visible")
        .evaluate((path) => path.getBoundingClientRect().toJSON());
    const near = (pixels) => expect.closeTo(pixels, -1);
    expect(line).toMatchObject({
        left: near(station.x),
        bottom: near(station.y),
        right: near(door.x),
        top: near(door.y),
    });
    await expectAccessible(page);
});
