import assert from "node:assert/strict";
import { test } from "node:test";
import { isInJapan } from "@soraseki/domain/japan.js";

const inJapan = (places) =>
    Object.entries(places)
        .filter(([, [lat, lng]]) => isInJapan({ lat, lng }))
        .map(([name]) => name);

test("Japan's far corners are in Japan", () => {
    const corners = {
        wakkanai: [45.42, 141.68],
        nemuro: [43.33, 145.58],
        choshi: [35.73, 140.83],
        oki: [36.21, 133.32],
        tsushima: [34.65, 129.47],
        fukue: [32.7, 128.84],
        yonaguni: [24.47, 123],
        chichijima: [27.09, 142.19],
    };
    assert.deepEqual(inJapan(corners), Object.keys(corners));
});

test("its neighbours are not", () => {
    const neighbours = {
        busan: [35.1, 129.04],
        jeju: [33.5, 126.53],
        vladivostok: [43.12, 131.89],
        sakhalin: [46.63, 142.78],
        taipei: [25.03, 121.57],
    };
    assert.deepEqual(inJapan(neighbours), []);
});
