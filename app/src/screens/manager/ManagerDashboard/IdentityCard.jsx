import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Photo from "../../../components/atoms/Photo/Photo";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import RestaurantStatus from "../../../components/molecules/RestaurantStatus/RestaurantStatus";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const IdentityCard = ({ listing, onPreview, onSwitch }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { cover, genres, nearestStation, status } = listing;
    return (
        <Card style={styles.identity}>
            <Row gap={12}>
                <Photo path={cover?.cardUrl} style={styles.cover} />
                <Stack gap={2} align="flex-start" fill>
                    <RestaurantStatus status={status} />
                    <Text
                        variant="header"
                        role="heading"
                        aria-level={2}
                        numberOfLines={2}
                        style={styles.words}
                    >
                        {format.name(listing)}
                    </Text>
                    <Text variant="caption" numberOfLines={2}>
                        {dotted(
                            format.genres(genres),
                            nearestStation && format.name(nearestStation),
                        )}
                    </Text>
                </Stack>
            </Row>
            <Row wrap>
                <Button
                    kind="outline"
                    small
                    icon="eye-outline"
                    title={t("editors.dashboard.preview")}
                    onPress={onPreview}
                    style={styles.action}
                />
                <Button
                    kind="outline"
                    small
                    icon="swap-horizontal"
                    title={t("editors.dashboard.switch")}
                    onPress={onSwitch}
                    style={styles.action}
                />
            </Row>
        </Card>
    );
};

export default IdentityCard;
