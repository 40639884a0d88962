import { button, expect } from "./browser.js";

const POLL = 10_000;

// The link that a time on a card opens.
export const bookingPath = (slot, choices) =>
    `/restaurants/${slot.restaurantId}/book?${new URLSearchParams({ date: slot.day, slotId: slot.id, ...choices })}`;

export const incomingPath = (restaurant) => `/manager/restaurants/${restaurant.id}/bookings`;

export const choice = (page, name) => page.getByRole("radio", { name });

export const review = (page) => page.getByRole("dialog", { name: "Review booking" });

export const reviewAndSend = async (page) => {
    await button(page, "Review booking").click();
    await button(page, "Confirm").click();
};

// Restarts the app with timers that `pollUntil` and `page.clock` can move on.
export const withMovableClock = async (page) => {
    const url = page.url();
    // The app must not be running, and storing times, while its clock is swapped.
    await page.goto("about:blank");
    await page.clock.install();
    await page.goto(url);
    return page;
};

// Lets the app's own polling run, without the wait, until something shows.
export const pollUntil = (locator, interval = POLL) =>
    expect(async () => {
        await locator.page().clock.fastForward(interval);
        await expect(locator).toBeVisible({ timeout: 3000 });
    }).toPass();

export const pushBanner = (page, title) => page.locator(".push-tray button", { hasText: title });

// What the app has asked of the local push service.
export const pushed = (page) =>
    page.evaluate(() => {
        const { registered, shown, scheduled } = window.localPush;
        const titles = (messages) => Object.values(messages).map(({ title }) => title);
        return { registered, shown: titles(shown), scheduled: titles(scheduled) };
    });
