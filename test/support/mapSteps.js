import { expect } from "./browser.js";

export const searchMap = (page) => page.getByRole("region", { name: "Map of restaurants" });

export const mark = (page, name) => page.getByRole("img", { name, exact: true });

export const middleOf = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

export const expectCentred = (marker, map) =>
    expect(async () => {
        const [point, centre] = [await middleOf(marker), await middleOf(map)];
        expect(Math.hypot(point.x - centre.x, point.y - centre.y)).toBeLessThan(12);
    }).toPass({ timeout: 20_000 });

// Drags the map down by a third of its height (0.45 km on the Map tab), and lets go at rest.
export const panNorth = async (page) => {
    const { x, y, height } = await searchMap(page).boundingBox();
    await page.mouse.move(x + 8, y + 80);
    await page.mouse.down();
    await page.mouse.move(x + 8, y + 80 + height / 3, { steps: 3 });
    await page.waitForTimeout(100);
    await page.mouse.up();
};

export const KANDA = { lat: 35.69169, lng: 139.77088 };

export const NEAR_KANDA = {
    lat: 35.6935,
    lng: 139.7745,
    address: "東京都千代田区鍛冶町2丁目",
    nearestStation: { name: "神田", nameLatin: "Kanda", ...KANDA, walkMeters: 455, walkMinutes: 6 },
};
