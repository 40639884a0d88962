import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    size: { flex: 1, minHeight: TOUCH_TARGET },
    day: { flexBasis: "22%", flexGrow: 1 },
});
