import { VOUCHER } from "@soraseki/domain/points.js";
import { redeemSchema } from "@soraseki/domain/schemas/vouchers.js";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Screen from "../../../components/molecules/Screen/Screen";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useRedeemVoucher } from "../../../queries/points";
import Outcome from "./Outcome";
import { styles } from "./styles";

const RedeemVoucher = ({ route }) => {
    const { t } = useTranslation();
    const { mutateAsync: redeem, data, error, isPending, reset } = useRedeemVoucher();
    const form = useSchemaForm(redeemSchema, {
        defaultValues: { code: "", restaurantId: route.params.restaurantId },
        onSubmit: async (voucher) => {
            Keyboard.dismiss();
            await redeem(voucher);
            form.reset();
        },
    });
    const isOffline = error?.isOffline;
    return (
        <Screen title={t("incoming.voucher.title")}>
            <FormPage
                form={{ ...form, error: isOffline && error }}
                button={{ title: t("incoming.voucher.submit") }}
                guarded={false}
            >
                <Outcome redeemed={data} refusal={!isOffline && error} />
                <FieldGroup>
                    <Field
                        control={form.control}
                        name="code"
                        label={t("incoming.voucher.code")}
                        hint={t("incoming.voucher.hint", { length: VOUCHER.codeLength })}
                        autoCapitalize="characters"
                        autoCorrect={false}
                        contentStyle={styles.code}
                        // An answer goes once the next code is begun, or it could pass for that one's.
                        onChange={() => isPending || reset()}
                        onSubmitEditing={form.submit}
                    />
                </FieldGroup>
            </FormPage>
        </Screen>
    );
};

export default RedeemVoucher;
