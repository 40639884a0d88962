import { hasExpired, isCouponValidOn } from "@soraseki/domain/coupons.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import { useNow } from "../../../stores/clock";
import { dotted, useFormat } from "../../../utils/useFormat";
import OfferList from "../editing/OfferList";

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

const CouponOutline = ({ offer: coupon }) => {
    const { t } = useTranslation();
    const { fullDate } = useFormat();
    const standing = standingOf(coupon, useNow(japanDate));
    return (
        <Stack gap={2}>
            <Row align="flex-start">
                <Text variant="title" fill>
                    {coupon.title}
                </Text>
                {!coupon.hidden && (
                    <Tag
                        solid
                        title={t(`editors.coupons.standings.${standing}`)}
                        {...STANDINGS[standing]}
                    />
                )}
            </Row>
            <Text variant="caption">
                {dotted(
                    t("editors.span", {
                        from: fullDate(coupon.validFrom),
                        to: fullDate(coupon.validTo),
                    }),
                    coupon.mustMentionAtBooking && t("editors.coupons.mustMention"),
                )}
            </Text>
            {!!coupon.conditions && <Text numberOfLines={2}>{coupon.conditions}</Text>}
        </Stack>
    );
};

const CouponList = ({ route }) => (
    <OfferList
        restaurantId={route.params.restaurantId}
        collection="coupons"
        icon="ticket-outline"
        editor="CouponEditor"
        nameOf={({ title }) => title}
        Outline={CouponOutline}
    />
);

export default CouponList;
