import { VOUCHER } from "@soraseki/domain/points.js";
import { redeemSchema } from "@soraseki/domain/schemas/vouchers.js";
import { inFours } from "@soraseki/domain/text.js";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import Screen from "../../../components/molecules/Screen/Screen";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useRedeemVoucher } from "../../../queries/points";
import { useFormat } from "../../../utils/useFormat";

const RedeemVoucher = ({ route }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { mutateAsync: redeem, data: redeemed } = useRedeemVoucher();
    const form = useSchemaForm(redeemSchema, {
        defaultValues: { code: "", restaurantId: route.params.restaurantId },
        onSubmit: async (voucher) => {
            await redeem(voucher);
            form.reset();
        },
    });
    // Gone as soon as the next code is begun, so that it cannot pass for that one's answer.
    const showsAnswer = !form.formState.isDirty && redeemed;
    return (
        <Screen title={t("points.redeem.title")}>
            <FormPage form={form} button={{ title: t("points.redeem.submit") }}>
                <FieldGroup>
                    <Field
                        control={form.control}
                        name="code"
                        icon="gift-outline"
                        label={t("points.redeem.code")}
                        hint={t("points.redeem.hint", { length: VOUCHER.codeLength })}
                        autoCapitalize="characters"
                        autoCorrect={false}
                        onSubmitEditing={form.submit}
                    />
                </FieldGroup>
                {showsAnswer ? (
                    <Banner
                        icon="checkmark"
                        heading={t("points.redeem.done")}
                        figure={t("points.redeem.takeOff", {
                            value: format.yen(redeemed.valueYen),
                        })}
                        caption={inFours(redeemed.code)}
                    />
                ) : (
                    <Notice message={t("points.redeem.note")} />
                )}
            </FormPage>
        </Screen>
    );
};

export default RedeemVoucher;
