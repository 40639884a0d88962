import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import LeaveGuard from "../LeaveGuard/LeaveGuard";

// Asks before a back button or gesture throws away what was typed into a form.
const UnsavedGuard = ({ control }) => {
    const { t } = useTranslation();
    const { isDirty, isSubmitting } = useFormState({ control });
    return (
        <LeaveGuard
            when={isDirty && !isSubmitting}
            icon="create-outline"
            title={t("common.discardTitle")}
            message={t("common.discardMessage")}
            cancelTitle={t("common.keepEditing")}
            confirmTitle={t("common.discard")}
        />
    );
};

export default UnsavedGuard;
