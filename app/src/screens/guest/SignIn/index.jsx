import { signInSchema } from "@soraseki/domain/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import AuthFrame from "../../../components/molecules/AuthFrame/AuthFrame";
import EmailField from "../../../components/molecules/EmailField/EmailField";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import Notice from "../../../components/molecules/Notice/Notice";
import PasswordField from "../../../components/molecules/PasswordField/PasswordField";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSignIn } from "../../../queries/account";
import { useAccount } from "../../../stores/session";

const SignIn = ({ navigation, route }) => {
    const { t } = useTranslation();
    const signIn = useSignIn();
    const lastEmail = useAccount()?.authSubject ?? "";
    const { control, getValues, submit, busy, error } = useSchemaForm(signInSchema, {
        defaultValues: { email: route.params?.email || lastEmail, password: "" },
        onSubmit: (credentials) =>
            signIn.mutateAsync(credentials, { onSuccess: () => navigation.goBack() }),
    });
    const switchTo = (screen) =>
        navigation.replace(screen, { ...route.params, email: getValues("email") });
    return (
        <AuthFrame title={t("auth.signIn")}>
            {route.params?.resumes && <Notice message={t("auth.resumes")} />}
            <EmailField control={control} />
            <PasswordField control={control} onSubmitEditing={submit} />
            <ErrorNotice error={error} onRetry={submit} />
            <Button title={t("auth.signIn")} busy={busy} onPress={submit} />
            <Button
                kind="outline"
                small
                title={t("auth.toSignUp")}
                onPress={() => switchTo("SignUp")}
            />
            <Button
                kind="plain"
                small
                title={t("auth.forgot")}
                onPress={() => switchTo("ResetPassword")}
            />
        </AuthFrame>
    );
};

export default SignIn;
