import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import Notice from "../../../components/molecules/Notice/Notice";
import { useResetDay } from "../../../queries/managerSlots";

const EditedNotice = ({ restaurantId, date }) => {
    const { t } = useTranslation();
    const reset = useResetDay(restaurantId, date);
    const [asking, setAsking] = useState(false);
    const ask = () => {
        reset.reset();
        setAsking(true);
    };

    return (
        <>
            <Notice
                icon="create"
                message={t("slots.editedNote")}
                action={{ title: t("slots.reset"), onPress: ask }}
            />
            <ConfirmDialog
                visible={asking}
                icon="repeat"
                title={t("slots.resetQuestion")}
                message={t("slots.resetMessage")}
                confirmTitle={t("slots.resetDay")}
                busy={reset.isPending}
                error={reset.error}
                onConfirm={reset.mutate}
                onClose={() => setAsking(false)}
            />
        </>
    );
};

export default EditedNotice;
