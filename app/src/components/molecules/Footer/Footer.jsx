import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Stack from "../../atoms/Stack/Stack";
import { styles } from "./styles";

// The pinned bar for a screen's main button. It rides on top of the keyboard.
const Footer = ({ children, onLayout }) => {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardStickyView
            offset={{ opened: bottom }}
            style={[styles.bar, { paddingBottom: bottom }]}
        >
            <Stack gap={8} style={styles.content} onLayout={onLayout}>
                {children}
            </Stack>
        </KeyboardStickyView>
    );
};

export default Footer;
