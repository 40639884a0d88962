import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    // A chip's touch target already leaves room above and below it.
    chips: { columnGap: 6, rowGap: 0 },
    size: { flex: 1, minHeight: TOUCH_TARGET },
    day: { flexBasis: "22%", flexGrow: 1 },
});
