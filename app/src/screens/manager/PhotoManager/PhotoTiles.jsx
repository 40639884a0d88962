import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Photo from "../../../components/atoms/Photo/Photo";
import Row from "../../../components/atoms/Row/Row";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import Section from "../../../components/molecules/Section/Section";
import { useLayout } from "../../../theme";
import { dotted } from "../../../utils/useFormat";
import { styles } from "./styles";

const PhotoTiles = ({ photos, onOpen }) => {
    const { t } = useTranslation();
    const width = `${50 / useLayout().columns}%`;
    const cover = photos.find(({ hidden }) => !hidden);

    const tile = (photo, index) => {
        const kind = t(`editors.photos.kinds.${photo.kind}`);
        const mark =
            (photo === cover && { icon: "star", title: t("editors.photos.cover") }) ||
            (photo.hidden && {
                icon: "eye-off",
                tone: "danger",
                title: t("editors.statuses.hidden"),
            });
        return (
            <View key={photo.id} style={[styles.cell, { width }]}>
                <Card
                    flush
                    label={dotted(
                        t("editors.photos.numbered", { number: index + 1 }),
                        kind,
                        mark.title,
                    )}
                    onPress={() => onOpen(photo.id)}
                >
                    <Photo path={photo.cardUrl} style={styles.picture} />
                    <View style={styles.mark}>{mark && <Tag solid {...mark} />}</View>
                    <Row style={styles.caption}>
                        <Text variant="strong" tone="action">
                            {index + 1}
                        </Text>
                        <Text fill>{kind}</Text>
                        <Icon name="ellipsis-horizontal" tone="muted" size={18} />
                    </Row>
                </Card>
            </View>
        );
    };

    return (
        <Section
            title={t("editors.photos.ofLimit", {
                count: photos.length,
                limit: LIMITS.restaurantPhotos,
            })}
        >
            <Text variant="caption">{t("editors.photos.hint")}</Text>
            <View style={styles.grid}>{photos.map(tile)}</View>
        </Section>
    );
};

export default PhotoTiles;
