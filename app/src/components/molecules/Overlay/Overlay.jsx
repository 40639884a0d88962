import { Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ModalLayer from "../ModalLayer/ModalLayer";
import { styles } from "./styles";

// Dims the screen behind a sheet or a dialog. Android's back button closes it.
const Overlay = ({ visible, label, onClose, onTapOutside, style, children }) => {
    const paddingTop = useSafeAreaInsets().top + 24;
    return (
        <ModalLayer visible={visible} label={label} onClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop }, style]}>
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => onTapOutside?.()}
                    style={StyleSheet.absoluteFill}
                />
                {children}
            </KeyboardAvoidingView>
        </ModalLayer>
    );
};

export default Overlay;
