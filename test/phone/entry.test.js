import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, jest, test } from "@jest/globals";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { TEST_LOGINS, TEST_PASSWORD } from "../../dev/logins";
import { startProgram } from "../support/programs";

// Jest has no XMLHttpRequest, so axios reaches the real server through Node.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-constants", () => ({
    __esModule: true,
    ...jest.requireActual("expo-constants"),
    default: { executionEnvironment: "bare", linkingUri: "soraseki://" },
}));
jest.mock("expo-location", () => ({
    Accuracy: {},
    getForegroundPermissionsAsync: async () => ({ granted: true }),
    getCurrentPositionAsync: async () => ({ coords: { latitude: 35.681, longitude: 139.766 } }),
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));

const DATA_DIR = mkdtempSync(join(tmpdir(), "soraseki-test-"));
let server;

beforeAll(async () => {
    server = await startProgram(["dev/server.js", "--now", "2027-01-08T12:00+09:00"], { DATA_DIR });
    process.env.API_URL = server.url;
    Constants.expoConfig = jest.requireActual("../../app/app.config").default;
});

afterAll(async () => {
    jest.requireActual("../../app/src/queries/queryClient").queryClient.clear();
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
});

const find = async (words) => (await screen.findAllByText(words, {}, { timeout: 20_000 })).at(-1);
const press = async (words) => fireEvent.press(await find(words));

// A button that has only just appeared takes no press.
const pressUntil = (words, outcome) =>
    waitFor(
        () => {
            if (!screen.queryByText(outcome)) fireEvent.press(screen.getByText(words));
            expect(screen.queryAllByText(outcome)).toHaveLength(1);
        },
        { timeout: 60_000, interval: 500 },
    );

test("the production entry renders, and a diner books a table through it", async () => {
    // A real server answers when it likes, so updates cannot be wrapped in act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const register = jest.spyOn(AppRegistry, "registerComponent");
    jest.requireActual("../../app/index");
    render(createElement(register.mock.lastCall[1]()));

    await press("Sign in");
    fireEvent.changeText(await screen.findByLabelText("Email"), TEST_LOGINS.reporter.email);
    fireEvent.changeText(screen.getByLabelText("Password"), TEST_PASSWORD);
    await press("Sign in");
    await press("Sumibi Torikaze");
    await press("17:30");
    await find(/17:30 · 2 people/);
    await pressUntil("Review booking", "Confirm");
    await pressUntil("Confirm", "Your table is booked");
    expect(await find(/^\w{3}-\w{3}$/)).toBeOnTheScreen();
});
