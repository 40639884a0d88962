import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    day: { paddingLeft: 14, paddingRight: 10, paddingVertical: 4 },
    openDay: { paddingBottom: 14 },
    dayHeading: { minHeight: TOUCH_TARGET },
    toggle: { marginLeft: 10, marginRight: 4 },
    time: { flex: 1 },
    weekday: { flexBasis: "30%", flexGrow: 1 },
    month: { marginHorizontal: -8 },
    date: { minHeight: TOUCH_TARGET },
});
