import { StyleSheet } from "react-native";
import { GUTTER, wideColumn } from "../../../theme";

export const styles = StyleSheet.create({
    list: { ...wideColumn, flexShrink: 1, padding: GUTTER, overflow: "hidden" },
});
