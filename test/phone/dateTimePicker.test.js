import { expect, jest, test } from "@jest/globals";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DateTimePicker from "../../app/device/DateTimePicker";
import "../../app/src/locales";

const mockShown = jest.fn(() => null);

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: (options) => mockShown(options),
    DateTimePickerAndroid: { open: (options) => mockShown(options) },
}));

test.each([
    ["date", "2027-01-08", "2027-01-08T03:00:00.000Z", "2027-01-10"],
    ["time", "19:00", "2000-01-01T10:00:00.000Z", "01:30"],
])("the native %s picker works in Japan time", async (mode, value, shown, picked) => {
    const [onPick, onClose] = [jest.fn(), jest.fn()];
    render(<DateTimePicker {...{ mode, value, onPick, onClose }} title="When" />, {
        wrapper: NavigationContainer,
    });
    const [options] = mockShown.mock.lastCall;
    expect([options.value.toISOString(), options.timeZoneName]).toEqual([shown, "Asia/Tokyo"]);

    await act(async () => options.onValueChange({}, new Date("2027-01-09T16:30Z")));
    if (Platform.OS === "ios") fireEvent.press(screen.getByText("Done"));
    expect(onPick.mock.calls).toEqual([[picked]]);
    expect(onClose).toHaveBeenCalledTimes(1);
});
