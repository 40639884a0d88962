import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RoundButton from "../../atoms/RoundButton/RoundButton";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Overlay from "../Overlay/Overlay";
import { styles } from "./styles";

// With `holdsList`, the children scroll by themselves.
const Sheet = ({ visible, holdsList, title, footer, scrollRef, onClose, children }) => {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay
            onTapOutside={onClose}
            visible={visible}
            label={title}
            onClose={onClose}
            style={styles.overlay}
        >
            <View style={[styles.sheet, { paddingBottom: bottom }]}>
                <Row style={styles.heading}>
                    <Text variant="header" role="heading" aria-level={2} fill>
                        {title}
                    </Text>
                    <RoundButton
                        icon="close"
                        on="card"
                        label={t("common.close")}
                        onPress={() => onClose()}
                    />
                </Row>
                {holdsList ? (
                    children
                ) : (
                    <ScrollView
                        ref={scrollRef}
                        keyboardShouldPersistTaps="handled"
                        tabIndex={0}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                )}
                {footer && (
                    <Stack gap={8} style={styles.footer}>
                        {footer}
                    </Stack>
                )}
            </View>
        </Overlay>
    );
};

export default Sheet;
