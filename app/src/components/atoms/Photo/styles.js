import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    photo: { backgroundColor: palette.tint },
    table: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
    plate: {
        height: "74%",
        aspectRatio: 1,
        borderRadius: radius.round,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: palette.card,
    },
    rim: { maxHeight: 120, backgroundColor: "rgba(255, 255, 255, 0.45)" },
});
