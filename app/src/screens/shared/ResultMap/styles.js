import { StyleSheet } from "react-native";
import { GUTTER, narrowColumn, palette, radius } from "../../../theme";

// Touches between the controls reach the map.
const passThrough = { pointerEvents: "box-none" };
const floating = { boxShadow: "0 3px 12px rgba(0, 0, 0, 0.22)" };
const pill = { ...floating, alignSelf: "center", borderRadius: radius.round };

export const styles = StyleSheet.create({
    floating,
    column: { ...passThrough, gap: 8 },
    row: { ...passThrough, gap: 6, flexDirection: "row", alignItems: "flex-start" },
    toggles: { flex: 1, flexWrap: "wrap" },
    map: { flex: 1 },
    overlay: {
        ...passThrough,
        flex: 1,
        justifyContent: "space-between",
        paddingHorizontal: GUTTER,
        paddingTop: 8,
    },
    // The margin leaves the map's logo and credit in view.
    foot: { ...passThrough, ...narrowColumn, gap: 8, marginBottom: 16 },
    pill: { ...pill, paddingHorizontal: 18 },
    waiting: { ...pill, padding: 12, backgroundColor: palette.card },
    close: { alignSelf: "flex-end" },
    list: { height: 520, flexShrink: 1 },
    unavailable: { borderRadius: 0, borderWidth: 0 },
});
