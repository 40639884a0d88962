import { Text as NativeText } from "react-native";
import { palette, type } from "../../../theme";

// `variant` is a key of `type`, and `tone` a key of `palette`.
const Text = ({ variant = "body", tone, centred, fill, style, ...props }) => (
    <NativeText
        maxFontSizeMultiplier={2}
        style={[
            type[variant],
            tone && { color: palette[tone] },
            centred && { textAlign: "center" },
            fill && { flex: 1 },
            style,
        ]}
        {...props}
    />
);

export default Text;
