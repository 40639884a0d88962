import { useAnnouncement } from "../../../utils/useAnnouncement";
import { tinted } from "../../../theme";
import Button from "../../atoms/Button/Button";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

const ICONS = {
    action: "information-circle",
    success: "checkmark-circle",
    pending: "warning",
    danger: "alert-circle",
};

const Notice = ({ tone = "action", icon = ICONS[tone], title, message, action, style }) => {
    useAnnouncement(tone === "danger" && (title || message));
    return (
        <Row
            role={tone === "danger" ? "alert" : undefined}
            style={[styles.notice, tinted(tone), style]}
        >
            <Icon name={icon} tone={tone} />
            <Stack gap={0} fill style={styles.words}>
                {!!title && (
                    <Text variant="strong" tone={tone}>
                        {title}
                    </Text>
                )}
                {!!message && <Text style={styles.message}>{message}</Text>}
            </Stack>
            {action && <Button kind="plain" small style={styles.action} {...action} />}
        </Row>
    );
};

export default Notice;
