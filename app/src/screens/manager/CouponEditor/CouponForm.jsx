import { LIMITS } from "@soraseki/domain/limits.js";
import { couponSchemas } from "@soraseki/domain/schemas/restaurants.js";
import { addDays, japanDate } from "@soraseki/domain/time.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "../../../components/molecules/DateField/DateField";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import { useNow } from "../../../stores/clock";
import ToggleField from "../editing/ToggleField";
import { useOfferForm } from "../editing/useOfferForm";

const CouponForm = (coupon) => {
    const { t } = useTranslation();
    const today = useNow(japanDate);
    const form = useOfferForm({
        ...coupon,
        collection: "coupons",
        schemas: couponSchemas,
        blank: {
            title: "",
            conditions: "",
            validFrom: today,
            validTo: addDays(today, LIMITS.daysAhead),
            mustMentionAtBooking: false,
            active: true,
        },
    });
    const { control } = form;
    const validFrom = useWatch({ control, name: "validFrom" });
    return (
        <FormPage form={form}>
            <FieldGroup title={t("editors.coupons.about")}>
                <Field
                    control={control}
                    name="title"
                    label={t("editors.coupons.name")}
                    placeholder={t("editors.coupons.nameExample")}
                />
                <Field
                    control={control}
                    name="conditions"
                    label={t("editors.coupons.conditions")}
                    limit={LIMITS.offerDetails}
                    multiline
                    rows={3}
                />
            </FieldGroup>
            <FieldGroup title={t("editors.coupons.dates")}>
                <DateField
                    control={control}
                    name="validFrom"
                    label={t("editors.coupons.validFrom")}
                />
                <DateField
                    control={control}
                    name="validTo"
                    label={t("editors.coupons.validTo")}
                    min={validFrom}
                />
            </FieldGroup>
            <SectionCard>
                <ToggleField
                    control={control}
                    name="mustMentionAtBooking"
                    icon="calendar-outline"
                    title={t("editors.coupons.mustMention")}
                    subtitle={t("editors.coupons.mustMentionHint")}
                />
                <ToggleField
                    control={control}
                    name="active"
                    icon="eye-outline"
                    title={t("editors.coupons.active")}
                    subtitle={t("editors.coupons.activeHint")}
                />
            </SectionCard>
            {!!coupon.offerId && <Notice message={t("editors.bookingsKeepTerms")} />}
        </FormPage>
    );
};

export default CouponForm;
