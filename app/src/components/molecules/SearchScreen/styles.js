import { StyleSheet } from "react-native";
import { narrowColumn } from "../../../theme";

export const styles = StyleSheet.create({
    bar: { ...narrowColumn, paddingHorizontal: 14, paddingVertical: 10 },
    field: { flex: 1 },
});
