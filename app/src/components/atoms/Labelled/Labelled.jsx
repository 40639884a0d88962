import { useAnnouncement } from "../../../utils/useAnnouncement";
import Row from "../Row/Row";
import Stack from "../Stack/Stack";
import Text from "../Text/Text";

// A form control between its label and its hint or error.
const Labelled = ({ label, counter, hint, error, style, children }) => {
    useAnnouncement(error);
    return (
        <Stack gap={4} style={style}>
            {!!label && (
                <Row spread>
                    <Text variant="strong" tone="title" fill>
                        {label}
                    </Text>
                    {counter}
                </Row>
            )}
            {children}
            {!!(error || hint) && (
                <Text
                    variant="caption"
                    tone={error ? "danger" : "muted"}
                    role={error ? "alert" : undefined}
                >
                    {error || hint}
                </Text>
            )}
        </Stack>
    );
};

export default Labelled;
