import { LIMITS } from "@soraseki/domain/limits.js";
import { addDays, japanDate } from "@soraseki/domain/time.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "../../../components/molecules/DateField/DateField";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import { useNow } from "../../../stores/clock";
import ToggleField from "../editing/ToggleField";
import { COUPONS } from "../offers/kinds";
import OfferEditor from "../offers/OfferEditor";

const TermFields = ({ control }) => {
    const { t } = useTranslation();
    const validFrom = useWatch({ control, name: "validFrom" });
    const day = (name) => ({ control, name, label: t(`editors.coupons.${name}`) });
    return (
        <>
            <FieldGroup title={t("editors.coupons.dates")}>
                <DateField {...day("validFrom")} />
                <DateField {...day("validTo")} min={validFrom} />
            </FieldGroup>
            <SectionCard>
                <ToggleField
                    control={control}
                    name="mustMentionAtBooking"
                    icon="attach"
                    title={t("restaurant.coupon.attach")}
                    subtitle={t("editors.coupons.attachHint")}
                />
                <ToggleField
                    control={control}
                    name="active"
                    icon="eye-outline"
                    title={t("editors.coupons.active")}
                    subtitle={t("editors.coupons.activeHint")}
                />
            </SectionCard>
        </>
    );
};

const CouponEditor = ({ route }) => {
    const today = useNow(japanDate);
    const blankTerms = {
        validFrom: today,
        validTo: addDays(today, LIMITS.daysAhead),
        mustMentionAtBooking: false,
        active: true,
    };
    return (
        <OfferEditor kind={COUPONS} route={route} blankTerms={blankTerms} TermFields={TermFields} />
    );
};

export default CouponEditor;
