import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "../../../components/atoms/Icon/Icon";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Photo from "../../../components/atoms/Photo/Photo";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { usePhotoViewer } from "../../../components/molecules/PhotoViewer/usePhotoViewer";
import { styles } from "./styles";

const PhotosField = ({ photos, onAdd, onRemove }) => {
    const { t } = useTranslation();
    const { opening, viewer } = usePhotoViewer(photos);
    return (
        <Labelled
            label={t("reports.photos")}
            counter={
                <Text variant="caption">
                    {photos.length} / {LIMITS.reportPhotos}
                </Text>
            }
        >
            <View style={styles.grid}>
                {photos.map((photo, index) => (
                    <View key={photo.id} style={styles.cell}>
                        <Touchable style={styles.tile} {...opening(index)}>
                            <Photo path={photo.cardUrl} style={StyleSheet.absoluteFill} />
                        </Touchable>
                        <Touchable
                            label={t("reports.removePhoto", { number: index + 1 })}
                            onPress={() => onRemove(photo)}
                            style={styles.remove}
                        >
                            <IconTile icon="close" tone="body" size={26} round solid />
                        </Touchable>
                    </View>
                ))}
                {onAdd && (
                    <View style={styles.cell}>
                        <Touchable onPress={onAdd} style={[styles.tile, styles.add]}>
                            <Icon name="images-outline" size={24} />
                            <Text variant="tag" tone="action" centred>
                                {t("editors.photos.add")}
                            </Text>
                        </Touchable>
                    </View>
                )}
            </View>
            {viewer}
        </Labelled>
    );
};

export default PhotosField;
