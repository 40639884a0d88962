import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import { useDeleteRecord } from "../../../queries/listings";
import { showToast } from "../../../stores/toast";

const DeleteDialog = ({ collection, id, name, onClose, onDeleted = onClose }) => {
    const { t } = useTranslation();
    const { mutate, isPending, error } = useDeleteRecord(collection, id);
    const onSuccess = () => {
        showToast(t("editors.deleted"));
        onDeleted();
    };
    return (
        <ConfirmDialog
            danger
            icon="trash-outline"
            title={t(`editors.${collection}.deleteTitle`, { name })}
            message={t(`editors.${collection}.deleteMessage`)}
            confirmTitle={t("common.delete")}
            busy={isPending}
            error={error}
            onConfirm={() => mutate(undefined, { onSuccess })}
            onClose={onClose}
        />
    );
};

export default DeleteDialog;
