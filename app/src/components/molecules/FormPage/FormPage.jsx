import { useTranslation } from "react-i18next";
import Button from "../../atoms/Button/Button";
import ErrorNotice from "../ErrorNotice/ErrorNotice";
import Page from "../Page/Page";
import UnsavedGuard from "../UnsavedGuard/UnsavedGuard";

// The page of a `useSchemaForm`: its button and any failure are pinned below the fields.
const FormPage = ({ form: { control, submit, busy, error }, button, guarded = true, children }) => {
    const { t } = useTranslation();
    const footer = (
        <>
            <ErrorNotice error={error} onRetry={submit} />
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
