import { StyleSheet } from "react-native";
import { palette, radius, tints } from "../../../theme";

export const styles = StyleSheet.create({
    calendar: { padding: 6 },
    cell: {
        minHeight: 48,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.tag,
    },
    onSale: { backgroundColor: tints.action },
    full: { backgroundColor: tints.success },
    offSale: { backgroundColor: tints.pending },
    closed: { backgroundColor: tints.muted },
    closedButBooked: { backgroundColor: tints.danger },
    empty: { boxShadow: `inset 0 0 0 1px ${palette.divider}` },
    today: { boxShadow: `inset 0 0 0 2px ${palette.action}` },
    mark: { fontSize: 11, lineHeight: 15 },
    outOfRange: { paddingVertical: 6 },
    dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: palette.pending },
    cornerDot: { position: "absolute", top: 5, right: 5 },
    legend: { padding: 8 },
});
