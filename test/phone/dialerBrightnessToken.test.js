import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, render, renderHook } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import * as Clipboard from "expo-clipboard";
import * as SecureStore from "expo-secure-store";
import { AppState, Linking, Platform } from "react-native";
import { brightness } from "../../app/device/brightness";
import { dial } from "../../app/device/dial";
import { tokenStore } from "../../app/device/tokenStore";
import { useCall } from "../../app/src/hooks/useCall";
import "../../app/src/locales";
import BrightScreen from "../../app/src/screens/guest/Coupon/BrightScreen";
import { DeviceContext } from "../../app/src/services/device";
import { useToast } from "../../app/src/stores/toast";

jest.mock("expo-brightness");
jest.mock("expo-clipboard");
jest.mock("expo-secure-store");

const wrapper = ({ children }) => (
    <DeviceContext value={{ brightness, dial }}>{children}</DeviceContext>
);

const call = (phone) => renderHook(useCall, { wrapper }).result.current(phone);

// What the screen was set to, in order.
let levels;
const HANDED_BACK = Platform.select({ ios: 0.3, android: "system" });

beforeEach(() => {
    jest.clearAllMocks();
    levels = [];
    Brightness.getBrightnessAsync.mockImplementation(async () => (levels.at(-1) === 1 ? 1 : 0.3));
    Brightness.setBrightnessAsync.mockImplementation(async (level) => levels.push(level));
    Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => levels.push("system"));
});

test("Call opens the dialer with the number", async () => {
    Linking.openURL.mockResolvedValue();
    await call("+81312345678");
    expect(Linking.openURL).toHaveBeenCalledWith("tel:+81312345678");
    expect(Clipboard.setStringAsync).not.toHaveBeenCalled();
});

test("with no dialer, Call copies the number and says so", async () => {
    Linking.openURL.mockRejectedValue(new Error("Unable to open URL"));
    await call("+81312345678");
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith("03-1234-5678");
    expect(useToast.getState().message).toContain("03-1234-5678 was copied");
});

test("a coupon hands the brightness back in the background and on leaving", async () => {
    AppState.addEventListener.mockReturnValue({ remove: jest.fn() });
    const coupon = render(<BrightScreen />, { wrapper });
    const [[, becomes]] = AppState.addEventListener.mock.calls;
    ["inactive", "background", "active"].forEach((state) => becomes(state));
    coupon.unmount();
    await act(() => new Promise(setImmediate));
    expect(levels).toEqual([1, HANDED_BACK, 1, HANDED_BACK]);
});

test("raising twice still restores the diner's own level", async () => {
    brightness.raise();
    brightness.raise();
    await brightness.restore();
    expect(levels.at(-1)).toBe(HANDED_BACK);
});

test("a refusal to change the brightness does not block the next try", async () => {
    Brightness.getBrightnessAsync.mockRejectedValueOnce(new Error("No activity"));
    brightness.raise();
    brightness.raise();
    await brightness.restore();
    expect(levels).toEqual([1, HANDED_BACK]);
});

test("the token is kept in the secure store until it is cleared", async () => {
    const keychain = new Map();
    SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
    SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
    SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));

    await tokenStore.write("secret");
    expect([await tokenStore.read(), ...keychain.values()]).toEqual(["secret", "secret"]);
    await tokenStore.clear();
    expect([await tokenStore.read(), keychain.size]).toEqual([null, 0]);
});
