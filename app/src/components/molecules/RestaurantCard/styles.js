import { StyleSheet } from "react-native";
import { palette, radius, TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    photo: { width: "100%", aspectRatio: 2.4 },
    sideBySide: { flexDirection: "row" },
    thumbnail: { width: 88, height: 88, margin: 14, marginRight: 0, borderRadius: radius.control },
    words: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 12 },
    distance: { paddingTop: 3 },
    heart: { position: "absolute", top: 8, right: 8 },
    heartOnThumbnail: { position: "absolute", top: 4, left: 4 },
    times: { marginTop: -2, paddingHorizontal: 14, paddingBottom: 14 },
    time: {
        flex: 1,
        maxWidth: "33%",
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        borderRadius: radius.control,
        backgroundColor: palette.tint,
    },
});
