import { StyleSheet } from "react-native";
import { GUTTER, wideColumn } from "../../../theme";

const HALF_GAP = 6;

export const styles = StyleSheet.create({
    column: { ...wideColumn, flex: 1 },
    content: { padding: GUTTER - HALF_GAP },
    cell: { padding: HALF_GAP },
});
