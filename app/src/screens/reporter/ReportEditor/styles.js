import { StyleSheet } from "react-native";
import { palette, radius, tints, TOUCH_TARGET } from "../../../theme";

const HALF_GAP = 3;

const centred = { alignItems: "center", justifyContent: "center" };

export const styles = StyleSheet.create({
    box: { borderWidth: 1, borderRadius: radius.control, borderColor: palette.inputBorder },
    wrong: { borderColor: palette.danger },
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
    cell: { width: "33.33%", aspectRatio: 1, padding: HALF_GAP },
    tile: { flex: 1, borderRadius: radius.control, overflow: "hidden" },
    add: {
        ...centred,
        gap: 2,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: palette.action,
        backgroundColor: tints.action,
    },
    remove: {
        ...centred,
        position: "absolute",
        top: 0,
        right: 0,
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
    },
});
