import { StyleSheet } from "react-native";
import { GUTTER, palette, radius, TOUCH_TARGET, wideColumn } from "../../../theme";

export const BAR_HEIGHT = 64;

const acrossTop = { position: "absolute", top: 0, left: 0, right: 0 };

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    flush: { padding: 0 },
    body: { padding: GUTTER, paddingTop: 14, paddingBottom: 0 },
    sideBySide: { flexDirection: "row" },
    course: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
    topBar: { ...acrossTop, zIndex: 1 },
    seeThrough: { pointerEvents: "box-none" },
    statusShade: { ...acrossTop, pointerEvents: "none" },
    topBarGround: { ...acrossTop, bottom: 0, pointerEvents: "none" },
    topBarRow: { ...wideColumn, minHeight: BAR_HEIGHT, paddingHorizontal: 14 },
    topBarSide: { minWidth: TOUCH_TARGET },
    gallery: { alignSelf: "center", borderRadius: 0 },
    counter: {
        position: "absolute",
        right: 14,
        bottom: 12,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: radius.tag,
        backgroundColor: "rgba(0, 0, 0, 0.7)",
        pointerEvents: "none",
    },
    day: { paddingHorizontal: 14, paddingVertical: 10 },
    today: { backgroundColor: palette.tint },
    periods: { textAlign: "right" },
    timesDay: { paddingHorizontal: 14, paddingVertical: 10 },
    call: { minWidth: 104 },
    // Touches pass through it, so that a drag scrolls the page.
    map: { height: 180, pointerEvents: "none" },
});
