import { StyleSheet } from "react-native";
import { GUTTER } from "../../../theme";

export const styles = StyleSheet.create({
    list: { flexShrink: 1, overflow: "hidden" },
    padded: { padding: GUTTER },
});
