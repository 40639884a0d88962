import { StyleSheet } from "react-native";
import { radius } from "../../../theme";

export const styles = StyleSheet.create({
    notice: { paddingHorizontal: 12, borderWidth: 1, borderRadius: radius.control },
    words: { paddingVertical: 10 },
    message: { fontSize: 13, lineHeight: 19 },
    action: { maxWidth: "45%", marginRight: -8 },
});
