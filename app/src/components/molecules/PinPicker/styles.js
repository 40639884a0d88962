import { StyleSheet } from "react-native";
import { cardShadow, palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    map: {
        height: 240,
        overflow: "hidden",
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: palette.inputBorder,
    },
    hint: {
        ...cardShadow,
        alignSelf: "center",
        margin: 8,
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: radius.tag,
        backgroundColor: palette.card,
        pointerEvents: "none",
    },
});
