import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../atoms/Button/Button";
import Text from "../../atoms/Text/Text";
import ErrorNotice from "../ErrorNotice/ErrorNotice";
import Page from "../Page/Page";
import UnsavedGuard from "../UnsavedGuard/UnsavedGuard";

// The page of a `useSchemaForm`: its button and any failure are pinned below the fields.
const FormPage = ({ form: { control, submit, busy, error }, button, guarded = true, children }) => {
    const { t } = useTranslation();
    const { errors } = useFormState({ control });
    const footer = (
        <>
            <ErrorNotice error={error} onRetry={submit} />
            {/* The field at fault may be scrolled out of sight. */}
            {Object.keys(errors).length > 0 && (
                <Text variant="caption" tone="danger" centred>
                    {t("common.checkFields")}
                </Text>
            )}
            <Button title={t("common.save")} busy={busy} onPress={submit} {...button} />
        </>
    );
    return (
        <Page footer={footer}>
            {children}
            {guarded && <UnsavedGuard control={control} />}
        </Page>
    );
};

export default FormPage;
