import { RESET_CODE, resetSchema } from "@soraseki/domain/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import Field from "../../../components/molecules/Field/Field";
import Notice from "../../../components/molecules/Notice/Notice";
import PasswordField from "../../../components/molecules/PasswordField/PasswordField";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useResetPassword } from "../../../queries/account";

const NewPasswordForm = ({ email, delivery: { sendsMail, supportEmail }, onDone }) => {
    const { t } = useTranslation();
    const reset = useResetPassword();
    const { control, submit, busy, error } = useSchemaForm(resetSchema, {
        defaultValues: { email, code: "", password: "" },
        onSubmit: (values) => reset.mutateAsync(values, { onSuccess: onDone }),
    });
    return (
        <>
            <Notice
                icon="mail"
                message={t(sendsMail ? "auth.reset.sent" : "auth.reset.noMail", {
                    context: supportEmail && "support",
                    email,
                    supportEmail,
                    minutes: RESET_CODE.minutes,
                })}
            />
            <Field
                control={control}
                name="code"
                label={t("auth.reset.code")}
                autoComplete="one-time-code"
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <PasswordField
                control={control}
                isNew
                label={t("auth.newPassword")}
                onSubmitEditing={submit}
            />
            <ErrorNotice error={error} onRetry={submit} />
            <Button title={t("auth.reset.finish")} busy={busy} onPress={submit} />
        </>
    );
};

export default NewPasswordForm;
