import { LIMITS } from "@soraseki/domain/limits.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import DateField from "../../../components/molecules/DateField/DateField";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import Uploads from "../../../components/molecules/Uploads/Uploads";
import { useNow } from "../../../stores/clock";
import { useFormat } from "../../../utils/useFormat";
import BodyField from "./BodyField";
import PhotosField from "./PhotosField";
import RestaurantField from "./RestaurantField";
import { useReportForm } from "./useReportForm";

const ReportForm = ({ subject }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useNow(japanDate);
    const { form, restaurant, hasDraft, gallery, choose, discard } = useReportForm(subject);
    const [discarding, setDiscarding] = useState(false);
    const { control } = form;
    const isHeld = gallery.uploads.length > 0;
    const heldTitle = gallery.uploads.every(({ error }) => error)
        ? "reports.mendPhotos"
        : "reports.waitForPhotos";

    return (
        <FormPage
            form={form}
            guarded={false}
            button={{
                title: t(isHeld ? heldTitle : "reports.publish"),
                disabled: isHeld,
            }}
        >
            {subject && hasDraft && restaurant?.id !== subject.id && (
                <Notice
                    tone="pending"
                    message={t("reports.otherDraft", { name: format.name(subject) })}
                    action={{ title: t("reports.startOver"), onPress: () => setDiscarding(true) }}
                />
            )}
            <FieldGroup title={t("reports.visit")}>
                <RestaurantField control={control} restaurant={restaurant} onChoose={choose} />
                <DateField
                    control={control}
                    name="visitDate"
                    label={t("reports.visitDate")}
                    max={today}
                />
            </FieldGroup>
            <FieldGroup title={t("reports.words")}>
                <Field
                    control={control}
                    name="title"
                    label={t("reports.title")}
                    limit={LIMITS.reportTitle}
                />
                <BodyField control={control} />
                <PhotosField {...gallery} />
            </FieldGroup>
            <Uploads uploads={gallery.uploads} />
            {hasDraft && (
                <Row>
                    <Icon name="checkmark-circle" tone="success" size={16} />
                    <Text variant="caption" fill>
                        {t("reports.kept")}
                    </Text>
                    <Button
                        kind="plain"
                        small
                        title={t("reports.discard")}
                        onPress={() => setDiscarding(true)}
                    />
                </Row>
            )}
            <ConfirmDialog
                visible={discarding}
                danger
                icon="trash-outline"
                title={t("reports.discardTitle")}
                message={t("reports.discardNote")}
                cancelTitle={t("common.keepEditing")}
                confirmTitle={t("common.discard")}
                onConfirm={() => {
                    discard();
                    setDiscarding(false);
                }}
                onClose={() => setDiscarding(false)}
            />
        </FormPage>
    );
};

export default ReportForm;
