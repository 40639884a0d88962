import { StyleSheet } from "react-native";
import { narrowColumn } from "../../../theme";

export const styles = StyleSheet.create({
    state: { ...narrowColumn, paddingHorizontal: 16, paddingVertical: 48 },
    title: { marginTop: 8 },
    action: { alignSelf: "center", minWidth: 200 },
});
