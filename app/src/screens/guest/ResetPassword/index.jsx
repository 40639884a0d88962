import { resetRequestSchema } from "@soraseki/domain/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import AuthFrame from "../../../components/molecules/AuthFrame/AuthFrame";
import EmailField from "../../../components/molecules/EmailField/EmailField";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useRequestResetCode } from "../../../queries/account";
import NewPasswordForm from "./NewPasswordForm";

const ResetPassword = ({ navigation, route }) => {
    const { t } = useTranslation();
    const request = useRequestResetCode();
    const { control, getValues, submit, busy, error } = useSchemaForm(resetRequestSchema, {
        defaultValues: { email: route.params?.email ?? "" },
        onSubmit: request.mutateAsync,
    });
    return (
        <AuthFrame title={t("auth.reset.title")}>
            {request.isSuccess ? (
                <>
                    <NewPasswordForm
                        email={request.variables.email}
                        delivery={request.data}
                        onDone={() => navigation.goBack()}
                    />
                    <Button
                        kind="plain"
                        small
                        title={t("auth.reset.again")}
                        onPress={request.reset}
                    />
                </>
            ) : (
                <>
                    <EmailField control={control} onSubmitEditing={submit} />
                    <ErrorNotice error={error} onRetry={submit} />
                    <Button title={t("auth.reset.send")} busy={busy} onPress={submit} />
                    <Button
                        kind="plain"
                        small
                        title={t("auth.signIn")}
                        onPress={() =>
                            navigation.replace("SignIn", {
                                ...route.params,
                                email: getValues("email"),
                            })
                        }
                    />
                </>
            )}
        </AuthFrame>
    );
};

export default ResetPassword;
