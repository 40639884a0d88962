import { deletionSchema } from "@soraseki/domain/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import PasswordField from "../../../components/molecules/PasswordField/PasswordField";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useDeleteAccount, useDeletion } from "../../../queries/account";
import { showToast } from "../../../stores/toast";
import Consequences from "./Consequences";

const DeleteAccount = ({ navigation }) => {
    const { t } = useTranslation();
    const deletion = useDeletion();
    const remove = useDeleteAccount();
    const form = useSchemaForm(deletionSchema, {
        defaultValues: { password: "" },
        onSubmit: async (values) => {
            await remove.mutateAsync(values);
            navigation.popToTop();
            showToast(t("account.deletion.done"));
        },
    });
    return (
        <Screen title={t("account.deletion.title")}>
            <QueryView query={deletion}>
                {(consequences) => (
                    <FormPage
                        form={form}
                        guarded={false}
                        button={{ kind: "danger", title: t("account.deletion.confirm") }}
                    >
                        <Notice tone="pending" title={t("account.deletion.warning")} />
                        <Consequences {...consequences} />
                        <FieldGroup>
                            <PasswordField
                                control={form.control}
                                hint={t("account.deletion.passwordHint")}
                            />
                        </FieldGroup>
                    </FormPage>
                )}
            </QueryView>
        </Screen>
    );
};

export default DeleteAccount;
