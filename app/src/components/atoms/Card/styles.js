import { StyleSheet } from "react-native";
import { cardShadow, palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    card: {
        backgroundColor: palette.card,
        borderRadius: radius.card,
        overflow: "hidden",
        ...cardShadow,
    },
    padded: { padding: 14, gap: 8 },
    barred: { paddingLeft: 19 },
    bar: { position: "absolute", left: 0, top: 0, bottom: 0, width: 5 },
});
