import { PHOTO_KINDS } from "@soraseki/domain/schemas/photos.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Photo from "../../../components/atoms/Photo/Photo";
import Row from "../../../components/atoms/Row/Row";
import Stepper from "../../../components/atoms/Stepper/Stepper";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import HiddenNotice from "../../../components/molecules/HiddenNotice/HiddenNotice";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useSaveRecord } from "../../../queries/listings";
import DeleteDialog from "../editing/DeleteDialog";
import { styles } from "./styles";

const KIND_ICONS = {
    food: "restaurant-outline",
    interior: "cafe-outline",
    exterior: "storefront-outline",
};

const PhotoSheet = ({ photo, photos, onClose }) => {
    const { t } = useTranslation();
    const { mutate, isPending, variables, error } = useSaveRecord({
        collection: "photos",
        id: photo.id,
    });
    const [deleting, setDeleting] = useState(false);
    // A change shows at once, and goes back if it fails.
    const { kind, order } = {
        kind: photo.kind,
        order: photos.indexOf(photo),
        ...(isPending && variables),
    };
    const change = (changes) => mutate({ kind, order, ...changes });

    return (
        <Sheet
            title={t("editors.photos.edit")}
            onClose={onClose}
            footer={
                <>
                    <ErrorNotice error={error} onRetry={() => mutate(variables)} />
                    <Row align="stretch">
                        <Button
                            kind="dangerOutline"
                            fill
                            title={t("common.delete")}
                            label={t("editors.photos.delete")}
                            onPress={() => setDeleting(true)}
                        />
                        <Button fill title={t("common.done")} busy={isPending} onPress={onClose} />
                    </Row>
                </>
            }
        >
            <Photo path={photo.cardUrl} contentFit="contain" style={styles.large} />
            <HiddenNotice item={photo} />
            <Labelled label={t("editors.photos.kind")}>
                <Row align="stretch" role="radiogroup" aria-label={t("editors.photos.kind")}>
                    {PHOTO_KINDS.map((option) => (
                        <ChoiceTile
                            key={option}
                            icon={KIND_ICONS[option]}
                            caption={t(`editors.photos.kinds.${option}`)}
                            chosen={option === kind}
                            onPress={() => change({ kind: option })}
                            style={styles.kind}
                        />
                    ))}
                </Row>
            </Labelled>
            <Labelled label={t("editors.photos.position")}>
                <Row wrap>
                    <Stepper
                        label={t("editors.photos.position")}
                        value={order + 1}
                        max={photos.length}
                        onChange={(position) => change({ order: position - 1 })}
                    />
                    <Button
                        kind="outline"
                        small
                        icon="star-outline"
                        title={t("editors.photos.makeCover")}
                        disabled={order === 0 || photo.hidden}
                        onPress={() => change({ order: 0 })}
                        style={styles.makeCover}
                    />
                </Row>
            </Labelled>
            {deleting && (
                <DeleteDialog
                    collection="photos"
                    id={photo.id}
                    onClose={() => setDeleting(false)}
                />
            )}
        </Sheet>
    );
};

export default PhotoSheet;
