import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { palette } from "../src/theme";

// The library reports no errors. Without Google Play services, say, it just never gets ready.
const LONGEST_START = 15_000;

const MOVE_DURATION = 350;
const MARKER_DRAWING_TIME = 1000;
const CENTRED = { x: 0.5, y: 0.5 };

// Other restaurants' icons would pass for our pins.
const WITHOUT_BUSINESSES = [{ featureType: "poi.business", stylers: [{ visibility: "off" }] }];

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const pointOf = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

const regionOf = ({ north, south, east, west }) => ({
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
});

const wrapped = (lng) => (Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng);

const boundsOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => {
    // Google's span is east minus west, which is negative over the date line.
    const span = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    return {
        north: Math.min(90, latitude + latitudeDelta / 2),
        south: Math.max(-90, latitude - latitudeDelta / 2),
        east: wrapped(longitude + span / 2),
        west: wrapped(longitude - span / 2),
    };
};

const NativeMarker = ({ at, label, view, layer, onPress }) => {
    // Google's map on iOS redraws a tracked marker on every frame.
    const [isDrawn, setDrawn] = useState(false);
    useEffect(() => {
        const drawing = setTimeout(setDrawn, MARKER_DRAWING_TIME, true);
        return () => clearTimeout(drawing);
    }, []);
    return (
        <Marker
            accessibilityLabel={label}
            coordinate={coordinateOf(at)}
            anchor={CENTRED}
            zIndex={layer}
            tracksViewChanges={!isDrawn}
            onPress={() => onPress?.()}
        >
            {view}
        </Marker>
    );
};

const NativeMap = ({
    provider,
    label,
    frame,
    markers,
    line,
    still,
    onSettle,
    onPress,
    onLongPress,
    onFail,
}) => {
    const map = useRef(null);
    const [firstFrame] = useState(frame);
    const [isReady, setReady] = useState(false);
    const hasSettled = useRef(false);

    const settle = (region) => {
        hasSettled.current = true;
        onSettle?.({ centre: pointOf(region), bounds: boundsOf(region) });
    };

    const giveUp = useEffectEvent(() => onFail(new Error("The map did not start")));
    useEffect(() => {
        if (isReady) return undefined;
        const deadline = setTimeout(() => giveUp(), LONGEST_START);
        return () => clearTimeout(deadline);
    }, [isReady]);

    useEffect(() => {
        if (isReady && frame !== firstFrame)
            map.current.animateToRegion(regionOf(frame), MOVE_DURATION);
    }, [isReady, frame, firstFrame]);

    const press = ({ nativeEvent: { action, coordinate } }) => {
        // On iOS, a press on a marker bubbles up to the map.
        if (action !== "marker-press") onPress?.(pointOf(coordinate));
    };

    return (
        <MapView
            ref={map}
            accessibilityLabel={label}
            provider={provider}
            initialRegion={regionOf(firstFrame)}
            customMapStyle={WITHOUT_BUSINESSES}
            userInterfaceStyle="light"
            liteMode={still}
            scrollEnabled={!still}
            zoomEnabled={!still}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={() => {
                setReady(true);
                // The first region is not always reported as a change.
                if (!hasSettled.current) settle(regionOf(frame));
            }}
            onRegionChangeComplete={settle}
            onPress={press}
            onPoiClick={press}
            onLongPress={({ nativeEvent }) => onLongPress?.(pointOf(nativeEvent.coordinate))}
            style={StyleSheet.absoluteFill}
        >
            {line && (
                <Polyline
                    coordinates={line.map(coordinateOf)}
                    strokeColor={palette.action}
                    strokeWidth={4}
                />
            )}
            {markers.map(({ key, ...marker }) => (
                <NativeMarker key={key} {...marker} />
            ))}
        </MapView>
    );
};

const GoogleMap = (props) => <NativeMap provider={PROVIDER_GOOGLE} {...props} />;

// With no key, iOS shows Apple's map, and Android would crash.
export const mapFor = (hasKey) =>
    hasKey[Platform.OS] ? GoogleMap : Platform.select({ ios: NativeMap, android: null });
