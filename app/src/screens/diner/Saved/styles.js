import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    summary: { flexDirection: "row", gap: 12, padding: 12 },
    photo: { width: 92, height: 92, borderRadius: radius.control },
    name: { marginRight: 32 },
    heart: { position: "absolute", top: 2, right: 2 },
    coupon: { paddingLeft: 14, borderTopWidth: 1, borderTopColor: palette.divider },
});
