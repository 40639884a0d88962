import { couponFits } from "@soraseki/domain/bookingTerms.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChoiceRow from "../../../components/molecules/ChoiceRow/ChoiceRow";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { lines, useFormat } from "../../../utils/useFormat";

const CouponChoice = ({ coupons, attached, visit, onChoose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [choosing, setChoosing] = useState(false);

    const whyUnfit = (coupon) =>
        couponFits(coupon, visit)
            ? null
            : t("booking.couponUnfit", {
                  from: format.fullDate(coupon.validFrom),
                  to: format.fullDate(coupon.validTo),
              });
    const termsOf = ({ mustMentionAtBooking, conditions }) =>
        lines(mustMentionAtBooking && t("restaurant.coupon.attach"), conditions);
    const choose = (id) => {
        setChoosing(false);
        onChoose(id);
    };
    const summary = attached
        ? {
              title: attached.title,
              subtitle: whyUnfit(attached) ?? t("booking.couponAttached"),
              tone: whyUnfit(attached) ? "danger" : "action",
          }
        : {
              title: t("booking.addCoupon"),
              subtitle: t("booking.couponsOffered", {
                  count: coupons.filter((coupon) => !whyUnfit(coupon)).length,
              }),
          };

    return (
        <>
            <SettingsRow icon="ticket-outline" onPress={() => setChoosing(true)} {...summary} />
            {choosing && (
                <Sheet title={t("common.coupon")} onClose={() => setChoosing(false)}>
                    {coupons.map((coupon) => (
                        <ChoiceRow
                            key={coupon.id}
                            title={coupon.title}
                            caption={whyUnfit(coupon) ?? termsOf(coupon)}
                            chosen={coupon === attached}
                            disabled={Boolean(whyUnfit(coupon))}
                            onPress={() => choose(coupon.id)}
                        />
                    ))}
                    <ChoiceRow
                        title={t("booking.noCoupon")}
                        chosen={!attached}
                        onPress={() => choose(undefined)}
                    />
                </Sheet>
            )}
        </>
    );
};

export default CouponChoice;
