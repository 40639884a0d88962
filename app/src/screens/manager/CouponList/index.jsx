import { hasExpired, isCouponValidOn } from "@soraseki/domain/coupons.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import { useNow } from "../../../stores/clock";
import { useFormat } from "../../../utils/useFormat";
import { COUPONS } from "../offers/kinds";
import OfferList from "../offers/OfferList";

const STANDINGS = {
    expired: { tone: "muted", icon: "time" },
    paused: { tone: "muted", icon: "pause" },
    upcoming: { tone: "pending", icon: "calendar" },
    running: { tone: "success", icon: "checkmark" },
};

const standingOf = (coupon, today) => {
    if (hasExpired(coupon, today)) return "expired";
    if (!coupon.active) return "paused";
    return isCouponValidOn(coupon, today) ? "running" : "upcoming";
};

const Terms = ({ offer: coupon }) => {
    const { t } = useTranslation();
    const { fullDate } = useFormat();
    const standing = standingOf(coupon, useNow(japanDate));
    return (
        <>
            {!coupon.hidden && (
                <Tag
                    solid
                    title={t(`editors.coupons.standings.${standing}`)}
                    {...STANDINGS[standing]}
                />
            )}
            {coupon.mustMentionAtBooking && <Tag title={t("restaurant.coupon.attach")} />}
            <Text variant="caption">
                {t("editors.span", {
                    from: fullDate(coupon.validFrom),
                    to: fullDate(coupon.validTo),
                })}
            </Text>
        </>
    );
};

const CouponList = ({ route }) => (
    <OfferList kind={COUPONS} restaurantId={route.params.restaurantId} Terms={Terms} />
);

export default CouponList;
