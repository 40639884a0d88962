import { unexpired } from "@soraseki/domain/coupons.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import CouponRow from "../../../components/molecules/CouponRow/CouponRow";
import Section from "../../../components/molecules/Section/Section";
import { useNow } from "../../../stores/clock";

const Coupons = ({ restaurant, open }) => {
    const { t } = useTranslation();
    const today = useNow(japanDate);
    const coupons = unexpired(restaurant.coupons, today);
    if (coupons.length === 0) return null;
    return (
        <Section title={t("restaurant.coupon.title")}>
            {coupons.map((coupon) => (
                <Card key={coupon.id} barred flush>
                    <CouponRow
                        coupon={coupon}
                        restaurant={restaurant}
                        today={today}
                        onPress={() => open("Coupon", { couponId: coupon.id })}
                    />
                </Card>
            ))}
        </Section>
    );
};

export default Coupons;
