import { StyleSheet } from "react-native";
import { radius } from "../../../theme";

export const styles = StyleSheet.create({
    tag: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.tag },
    pill: { paddingHorizontal: 9, borderRadius: radius.round },
});
