import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RoundButton from "../../atoms/RoundButton/RoundButton";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import ErrorNotice from "../ErrorNotice/ErrorNotice";
import { styles } from "./styles";

const ViewerControls = ({ index, count, kind, onIndex, onRetry, onClose }) => {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const step = (icon, label, to) => (
        <RoundButton
            repeats
            icon={icon}
            label={label}
            disabled={to < 0 || to >= count}
            onPress={() => onIndex(to)}
            style={styles.control}
        />
    );
    return (
        <>
            <Row spread style={[styles.bar, { top }]}>
                <RoundButton
                    icon="close"
                    label={t("common.close")}
                    onPress={() => onClose()}
                    style={styles.control}
                />
                <Text variant="strong" tone="white" aria-live="polite" style={styles.caption}>
                    {index + 1} / {count}
                </Text>
            </Row>
            {onRetry && (
                <ErrorNotice
                    error={{ isOffline: true }}
                    onRetry={onRetry}
                    style={[styles.notice, { top }]}
                />
            )}
            <Row spread style={[styles.bar, { bottom }]}>
                {step("chevron-back", t("restaurant.photos.previous"), index - 1)}
                {kind && (
                    <Text variant="strong" tone="white" style={styles.caption}>
                        {t(`restaurant.photos.${kind}`)}
                    </Text>
                )}
                {step("chevron-forward", t("restaurant.photos.next"), index + 1)}
            </Row>
        </>
    );
};

export default ViewerControls;
