import { StyleSheet } from "react-native";
import { GUTTER, palette, radius, TOUCH_TARGET, wideColumn } from "../../../theme";

export const POSTER_GAP = 12;
export const QUICK_ICON = 42;

const inLine = { flexDirection: "row", alignItems: "center" };

export const styles = StyleSheet.create({
    page: { maxWidth: "100%", paddingTop: 0, paddingHorizontal: 0 },
    column: wideColumn,
    inset: { paddingHorizontal: GUTTER },
    masthead: { ...wideColumn, paddingHorizontal: GUTTER, paddingVertical: 14 },
    brand: { flexGrow: 1, flexShrink: 0, fontSize: 24 },
    place: {
        ...inLine,
        flexShrink: 1,
        gap: 4,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 12,
        borderRadius: radius.round,
        backgroundColor: palette.onGradient,
    },
    placeName: { flexShrink: 1, fontSize: 13, lineHeight: 16 },
    searchBar: { paddingRight: 2, borderRadius: radius.control, backgroundColor: palette.card },
    searchField: { ...inLine, flex: 1, gap: 8, minHeight: 48, paddingLeft: 13 },
    apron: { position: "absolute", top: 0, left: 0, right: 0, height: 40 },
    quickButton: {
        flex: 1,
        alignItems: "center",
        gap: 4,
        paddingHorizontal: 2,
        paddingVertical: 11,
    },
    quickSpinner: { height: QUICK_ICON },
    // Above the carousel, which would otherwise cover part of "See all"'s touch target.
    carouselLabel: { paddingHorizontal: GUTTER, zIndex: 1 },
    posters: { gap: POSTER_GAP, paddingHorizontal: GUTTER, paddingVertical: 8 },
    posterWords: { paddingHorizontal: 12, paddingTop: 9, paddingBottom: 11 },
    skeleton: { paddingLeft: GUTTER, overflow: "hidden" },
});
