import { createHash } from "node:crypto";
import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { LIMITS } from "@soraseki/domain/limits.js";
import { fetchOfflineChanges } from "../../app/src/api/offline";
import { restoreOfflineCopy, useCopy } from "../../app/src/queries/offline/copy";
import { keepOfflineCopyFresh, syncOfflineCopy } from "../../app/src/queries/offline/sync";
import { beginSession, endSession, expireSession } from "../../app/src/stores/session";

jest.mock("../../app/src/api/offline", () => ({ fetchOfflineChanges: jest.fn() }));

const settled = () => new Promise(setImmediate);

const answerWith = (count, name = "Kitchen") => ({
    bookmarks: [{ restaurantId: "0" }],
    drop: [],
    records: Object.fromEntries(
        Array.from({ length: count }, (_, id) => [
            createHash("sha1").update(`${id}`).digest("hex").slice(0, 12),
            { kind: "restaurant", data: { id: `${id}`, name } },
        ]),
    ),
});

const signIn = (id, answer = answerWith(1)) => {
    fetchOfflineChanges.mockResolvedValue(answer);
    beginSession({ token: `token ${id}`, user: { id } });
    return settled();
};

const storedRows = async () => {
    const keys = await AsyncStorage.getAllKeys();
    return AsyncStorage.multiGet(keys.filter((key) => key.startsWith("soraseki.offline")));
};

const savedNames = () => useCopy.getState().contents?.saved.map(({ name }) => name);

keepOfflineCopyFresh();

beforeEach(async () => {
    endSession();
    await settled();
    fetchOfflineChanges.mockClear();
});

test("an expired token leaves the copy, and signing out erases it", async () => {
    await signIn("1");
    expireSession();
    expect(savedNames()).toEqual(["Kitchen"]);
    endSession();
    expect([savedNames(), await storedRows()]).toEqual([undefined, []]);
});

test("an answer that arrives after signing out is not kept", async () => {
    let answer;
    await signIn("1", new Promise((resolve) => (answer = resolve)));
    endSession();
    answer(answerWith(1));
    await settled();
    expect([savedNames(), await storedRows()]).toEqual([undefined, []]);
});

test("all the changes made during a sync share one more", async () => {
    let answer;
    await signIn("1", new Promise((resolve) => (answer = resolve)));
    for (let tap = 0; tap < 10; tap++) syncOfflineCopy();
    answer(answerWith(1));
    await settled();
    expect(fetchOfflineChanges).toHaveBeenCalledTimes(2);
});

test("the largest copy is stored in rows that Android can read", async () => {
    await signIn("1", answerWith(40, "x".repeat(LIMITS.offlineBytes / 40)));
    const sizes = (await storedRows()).map(([, text]) => text.length);
    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(LIMITS.offlineBytes);
    expect(Math.max(...sizes)).toBeLessThan(2_000_000);
});

test.each([
    ["a damaged copy", "{"],
    ["an unknown version", '{"version": 99, "accountId": "1", "bookmarks": []}'],
    ["another account's copy", '{"version": 1, "accountId": "2", "bookmarks": []}'],
])("%s is thrown away at the start", async (what, index) => {
    await signIn("1");
    await AsyncStorage.setItem("soraseki.offline", index);
    await restoreOfflineCopy();
    expect([savedNames(), await storedRows()]).toEqual([undefined, []]);
});
