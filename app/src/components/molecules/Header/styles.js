import { StyleSheet } from "react-native";
import { TOUCH_TARGET, wideColumn } from "../../../theme";

export const styles = StyleSheet.create({
    bar: { ...wideColumn, minHeight: 64, paddingHorizontal: 14 },
    side: { minWidth: TOUCH_TARGET },
});
