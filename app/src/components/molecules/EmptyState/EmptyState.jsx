import Button from "../../atoms/Button/Button";
import IconTile from "../../atoms/IconTile/IconTile";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

// `action` holds the props of the button that says what to do next.
const EmptyState = ({ icon, tone, title, message, action, children }) => (
    <Stack gap={16} style={styles.state}>
        <Stack gap={6} align="center">
            <IconTile icon={icon} tone={tone} size={76} round />
            <Text variant="header" centred style={styles.title}>
                {title}
            </Text>
            {!!message && (
                <Text tone="muted" centred>
                    {message}
                </Text>
            )}
        </Stack>
        {action && <Button style={styles.action} {...action} />}
        {children}
    </Stack>
);

export default EmptyState;
