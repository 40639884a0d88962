import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

const control = { backgroundColor: palette.body };

export const styles = StyleSheet.create({
    viewer: { flex: 1, overflow: "hidden" },
    backdrop: { backgroundColor: "black" },
    layer: { flex: 1 },
    slide: { position: "absolute", top: 0, bottom: 0, backgroundColor: "transparent" },
    bar: { position: "absolute", left: 0, right: 0, padding: 14, pointerEvents: "box-none" },
    notice: { position: "absolute", left: 14, right: 14, marginTop: 72 },
    control,
    caption: {
        ...control,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: radius.chip,
        overflow: "hidden",
    },
});
