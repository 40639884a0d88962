import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Button from "../../atoms/Button/Button";
import Gradient from "../../atoms/Gradient/Gradient";
import IconTile from "../../atoms/IconTile/IconTile";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import ErrorNotice from "../ErrorNotice/ErrorNotice";
import Overlay from "../Overlay/Overlay";
import { styles } from "./styles";

const ConfirmDialog = ({
    visible,
    icon,
    danger,
    title,
    message,
    confirmTitle,
    cancelTitle,
    busy,
    error,
    onConfirm,
    onClose,
    children,
}) => {
    const { t } = useTranslation();
    return (
        <Overlay visible={visible} label={title} onClose={onClose} style={styles.overlay}>
            <View style={styles.dialog}>
                <Gradient kind="pastel" style={styles.strip} />
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Stack gap={8} align="center">
                        <IconTile icon={icon} tone={danger ? "danger" : "action"} size={64} round />
                        <Text variant="header" role="heading" aria-level={2} centred>
                            {title}
                        </Text>
                        {!!message && (
                            <Text tone="muted" centred>
                                {message}
                            </Text>
                        )}
                    </Stack>
                    {children}
                    <ErrorNotice error={error} onRetry={onConfirm} />
                    <Row align="stretch">
                        <Button
                            kind="outline"
                            small
                            fill
                            title={cancelTitle ?? t("common.cancel")}
                            onPress={onClose}
                        />
                        <Button
                            kind={danger ? "danger" : "main"}
                            small
                            fill
                            title={confirmTitle}
                            busy={busy}
                            onPress={onConfirm}
                        />
                    </Row>
                </ScrollView>
            </View>
        </Overlay>
    );
};

export default ConfirmDialog;
