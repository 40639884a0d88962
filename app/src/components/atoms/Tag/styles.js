import { StyleSheet } from "react-native";
import { radius } from "../../../theme";

export const styles = StyleSheet.create({
    tag: { paddingHorizontal: 6, paddingVertical: 1, borderWidth: 1, borderRadius: radius.tag },
    pill: { paddingHorizontal: 8, borderRadius: radius.round },
});
