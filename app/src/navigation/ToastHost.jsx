import { Snackbar } from "react-native-paper";
import { hideToast, useToast } from "../stores/toast";

// Above a tab bar or a footer, so that it never covers the main button.
const placement = { bottom: 76, alignItems: "center", pointerEvents: "none" };

const ToastHost = () => {
    const { message, serial, visible } = useToast();
    return (
        <Snackbar
            key={serial}
            visible={visible}
            duration={4000}
            onDismiss={hideToast}
            wrapperStyle={placement}
        >
            {message}
        </Snackbar>
    );
};

export default ToastHost;
