import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../ConfirmDialog/ConfirmDialog";

// Asks before a back button or gesture throws away what was typed into a form.
const UnsavedGuard = ({ control }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isDirty, isSubmitting } = useFormState({ control });
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(isDirty && !isSubmitting, ({ data }) => setLeaving(data.action));
    return (
        <ConfirmDialog
            visible={Boolean(leaving)}
            danger
            icon="create-outline"
            title={t("common.discardTitle")}
            message={t("common.discardMessage")}
            cancelTitle={t("common.keepEditing")}
            confirmTitle={t("common.discard")}
            onConfirm={() => navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
        />
    );
};

export default UnsavedGuard;
