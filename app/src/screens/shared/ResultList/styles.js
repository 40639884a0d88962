import { StyleSheet } from "react-native";
import { GUTTER, palette, TOUCH_TARGET, wideColumn } from "../../../theme";

export const styles = StyleSheet.create({
    bar: { backgroundColor: palette.bar, borderBottomWidth: 1, borderBottomColor: palette.divider },
    barColumn: wideColumn,
    chips: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 6 },
    keywords: { maxWidth: 180 },
    // A full touch target that leaves the row as low as its text.
    sort: {
        flexDirection: "row",
        alignItems: "center",
        gap: 3,
        minHeight: TOUCH_TARGET,
        marginVertical: -11.5,
    },
    // Side by side on a tablet, two cards are equally tall.
    card: { flexGrow: 1 },
    moreChoice: { paddingHorizontal: 6, paddingTop: GUTTER },
});
