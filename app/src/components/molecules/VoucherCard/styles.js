import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    codeBox: { padding: 10, borderRadius: radius.control, backgroundColor: palette.tint },
    code: { letterSpacing: 1.5 },
});
