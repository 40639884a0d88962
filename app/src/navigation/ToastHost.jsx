import { useEffect, useId } from "react";
import { Snackbar } from "react-native-paper";
import { addToastHost, hideToast, useToast } from "../stores/toast";

// Above a tab bar or a footer, so that it never covers the main button.
const placement = { bottom: 76, alignItems: "center", pointerEvents: "none" };

const ToastHost = () => {
    const { message, serial, visible, hosts } = useToast();
    const id = useId();
    useEffect(() => addToastHost(id), [id]);
    if (hosts.at(-1) !== id) return null;
    return (
        <Snackbar
            key={serial}
            visible={visible}
            duration={4000}
            maxFontSizeMultiplier={2}
            // Only Android has live regions, so `showToast` does the announcing.
            accessibilityLiveRegion="none"
            onDismiss={hideToast}
            wrapperStyle={placement}
        >
            {message}
        </Snackbar>
    );
};

export default ToastHost;
