import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    block: { borderRadius: radius.tag, backgroundColor: palette.divider },
});
