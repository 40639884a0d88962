import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useEffect, useEffectEvent, useState } from "react";
import { Modal } from "react-native";
import { Portal } from "react-native-paper";
import Stack from "../../atoms/Stack/Stack";

// A native modal covers the whole app, so it repeats what must stay on top, such as the toasts.
export const OnTopContext = createContext(null);

const CoverContext = createContext(null);

const NativeModal = ({ visible, label, onClose, children }) => {
    const isInView = useIsFocused();
    const [cover, setCover] = useState(null);
    const top = cover ?? { label, onClose };
    return (
        <Modal
            // Or it would hide a screen that a link, a notification or a 401 has opened.
            visible={visible && isInView}
            transparent
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={top.label}
            onRequestClose={() => top.onClose()}
        >
            <CoverContext value={setCover}>
                <Portal.Host>
                    <Stack gap={0} fill aria-hidden={Boolean(cover)} inert={Boolean(cover)}>
                        {children}
                    </Stack>
                </Portal.Host>
            </CoverContext>
            {use(OnTopContext)}
        </Modal>
    );
};

const Cover = ({ label, onClose, children }) => {
    const setCover = use(CoverContext);
    const close = useEffectEvent(onClose);
    useEffect(() => {
        setCover({ label, onClose: () => close() });
        return () => setCover(null);
    }, [label, setCover]);
    return <Portal>{children}</Portal>;
};

// Lies over the screen until `onClose`, which Android's back button also calls. One inside another
// shares its native modal: when two close together, iOS dismisses only the upper one.
const ModalLayer = ({ visible = true, ...layer }) =>
    use(CoverContext) ? (
        visible && <Cover {...layer} />
    ) : (
        <NativeModal visible={visible} {...layer} />
    );

export default ModalLayer;
