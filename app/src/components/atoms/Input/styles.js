import { StyleSheet } from "react-native";
import { radius, TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    box: { justifyContent: "center" },
    input: { fontSize: 16 },
    oneLine: { height: 48 },
    manyLines: { paddingTop: 12, paddingBottom: 12 },
    outline: { borderRadius: radius.control },
    icon: { position: "absolute", left: 13, pointerEvents: "none" },
    afterIcon: { marginLeft: 26 },
    trailing: { position: "absolute", right: 2 },
    beforeTrailing: { marginRight: TOUCH_TARGET - 12 },
});
