import { SIGN_UP_ROLES } from "@soraseki/domain/roles.js";
import { signUpSchema } from "@soraseki/domain/schemas/accounts.js";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Stack from "../../../components/atoms/Stack/Stack";
import AuthFrame from "../../../components/molecules/AuthFrame/AuthFrame";
import ChoiceRow from "../../../components/molecules/ChoiceRow/ChoiceRow";
import EmailField from "../../../components/molecules/EmailField/EmailField";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import NameField from "../../../components/molecules/NameField/NameField";
import PasswordField from "../../../components/molecules/PasswordField/PasswordField";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSignUp } from "../../../queries/account";

const RoleChoice = ({ control }) => {
    const { t } = useTranslation();
    const { field } = useController({ control, name: "role" });
    return (
        <Labelled label={t("auth.role")}>
            <Stack gap={6} role="radiogroup" aria-label={t("auth.role")}>
                {SIGN_UP_ROLES.map((role) => (
                    <ChoiceRow
                        key={role}
                        title={t(`auth.roles.${role}`)}
                        caption={t(`auth.roleNotes.${role}`)}
                        chosen={field.value === role}
                        onPress={() => field.onChange(role)}
                    />
                ))}
            </Stack>
        </Labelled>
    );
};

const SignUp = ({ navigation, route }) => {
    const { t } = useTranslation();
    const signUp = useSignUp();
    // The Account tab says how an application stands, and leads to that role's screens.
    const moveOn = ({ user }) =>
        user.role === "diner" || route.params?.resumes
            ? navigation.goBack()
            : navigation.popTo("Tabs", { screen: "Account" });
    const { control, getValues, submit, busy, error } = useSchemaForm(signUpSchema, {
        defaultValues: {
            displayName: "",
            email: route.params?.email ?? "",
            password: "",
            role: SIGN_UP_ROLES.find((role) => role === route.params?.role) ?? "diner",
        },
        onSubmit: (details) => signUp.mutateAsync(details, { onSuccess: moveOn }),
    });
    return (
        <AuthFrame title={t("auth.signUp")}>
            <NameField control={control} />
            <EmailField control={control} />
            <PasswordField control={control} isNew />
            <RoleChoice control={control} />
            <ErrorNotice error={error} onRetry={submit} />
            <Button title={t("auth.signUp")} busy={busy} onPress={submit} />
            <Button
                kind="plain"
                small
                title={t("auth.toSignIn")}
                onPress={() =>
                    navigation.replace("SignIn", { ...route.params, email: getValues("email") })
                }
            />
        </AuthFrame>
    );
};

export default SignUp;
