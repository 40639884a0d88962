import { StyleSheet } from "react-native";
import { radius } from "../../../theme";

export const styles = StyleSheet.create({
    identity: { gap: 12 },
    cover: { width: 92, height: 92, borderRadius: radius.control },
    words: { alignSelf: "stretch" },
    action: { flexGrow: 1 },
    progress: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 14 },
});
