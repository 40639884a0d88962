import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

const HALF_GAP = 3;

const cell = (width, aspectRatio) => ({ width, aspectRatio, padding: HALF_GAP });

export const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
    whole: cell("100%", 16 / 9),
    half: cell("50%", 4 / 3),
    third: cell("33.33%", 1),
    tile: { flex: 1, borderRadius: radius.control, overflow: "hidden" },
    rest: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: palette.scrim,
    },
});
