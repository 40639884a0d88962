import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import MapView from "react-native-maps";
import { mapFor } from "../../app/device/NativeMap";

const TOKYO = { north: 36, south: 35, east: 141, west: 139 };
const OSAKA = { north: 35, south: 34, east: 136, west: 135 };
const STATION = { lat: 35.5, lng: 139.5 };
const coordinate = { latitude: 35.5, longitude: 139.5 };

const regionAt = (latitude, longitude, latitudeDelta, longitudeDelta) => ({
    latitude,
    longitude,
    latitudeDelta,
    longitudeDelta,
});

const showMap = (props, Map = mapFor({ android: true, ios: true })) => {
    const element = (changes) => (
        <Map label="Map" frame={TOKYO} markers={[]} {...props} {...changes} />
    );
    render(element());
    return {
        view: screen.getByLabelText("Map"),
        change: (changes) => screen.rerender(element(changes)),
    };
};

jest.useFakeTimers();
beforeEach(() => void jest.clearAllMocks());

test("Google's map needs this platform's key; without it, iOS has Apple's and Android none", () => {
    expect(showMap().view.props.provider).toBe("google");

    const Keyless = mapFor({ android: true, ios: true, [Platform.OS]: false });
    if (Platform.OS === "android") expect(Keyless).toBeNull();
    else expect(showMap({}, Keyless).view.props.provider).toBeUndefined();
});

test("it starts at its frame, and moves to a new one once it is ready", () => {
    const { view, change } = showMap();
    expect(view.props.initialRegion).toEqual(regionAt(35.5, 140, 1, 2));

    change({ frame: OSAKA });
    expect(MapView.animateToRegion).not.toHaveBeenCalled();
    fireEvent(view, "mapReady");
    change({ frame: OSAKA, markers: [] });
    expect(MapView.animateToRegion.mock.calls).toEqual([[regionAt(34.5, 135.5, 1, 1), 350]]);
});

test("it reports the first view and each later one, within the ranges that the API takes", () => {
    const onSettle = jest.fn();
    const { view } = showMap({ onSettle });
    fireEvent(view, "mapReady");
    expect(onSettle).toHaveBeenLastCalledWith({ centre: { lat: 35.5, lng: 140 }, bounds: TOKYO });

    // Over the date line, Apple's span is positive and Google's negative.
    for (const span of [100, -260]) {
        fireEvent(view, "regionChangeComplete", regionAt(40, 150, 120, span));
        expect(onSettle.mock.lastCall[0].bounds).toEqual({
            north: 90,
            south: -20,
            west: 100,
            east: -160,
        });
    }
});

test("it draws the line and the markers, and stops redrawing a marker", () => {
    const marker = { key: "a", at: STATION, label: "Station", view: <Text>駅</Text> };
    const { view } = showMap({ markers: [marker], line: [STATION, STATION] });
    expect(view.findByType("Polyline").props.coordinates).toEqual([coordinate, coordinate]);
    expect(screen.getByLabelText("Station")).toHaveTextContent("駅");
    expect(screen.getByLabelText("Station").props).toMatchObject({
        coordinate,
        tracksViewChanges: true,
    });

    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByLabelText("Station").props.tracksViewChanges).toBe(false);
});

test("a press on a marker is not also a press on the map", () => {
    const [onPress, onLongPress, onMarkerPress] = [jest.fn(), jest.fn(), jest.fn()];
    const marker = { key: "a", at: STATION, label: "Station", onPress: onMarkerPress };
    const { view } = showMap({ markers: [marker], onPress, onLongPress });

    for (const target of [screen.getByLabelText("Station"), view])
        fireEvent(target, "press", { nativeEvent: { action: "marker-press", coordinate } });
    expect(onMarkerPress).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();

    for (const event of ["press", "poiClick", "longPress"])
        fireEvent(view, event, { nativeEvent: { coordinate } });
    expect(onPress.mock.calls).toEqual([[STATION], [STATION]]);
    expect(onLongPress.mock.calls).toEqual([[STATION]]);
});

test("only a map that never gets ready fails", () => {
    const onFail = jest.fn();
    fireEvent(showMap({ onFail }).view, "mapReady");
    act(() => jest.runAllTimers());
    expect(onFail).not.toHaveBeenCalled();

    showMap({ onFail });
    act(() => jest.runAllTimers());
    expect(onFail).toHaveBeenCalledTimes(1);
});
