import { useTranslation } from "react-i18next";
import Notice from "../../../components/molecules/Notice/Notice";
import { useFormat } from "../../../utils/useFormat";

// What must happen before the coupon counts.
const Obstacle = ({ coupon, restaurant, standing }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const beforehand = restaurant.onlineBooking ? "attach" : "mention";
    const key = `restaurant.coupon.${standing === "mustAttach" ? beforehand : standing}`;
    return (
        <Notice
            tone="pending"
            title={t(key, { date: format.fullDate(coupon.validFrom) })}
            message={t(`${key}Message`)}
        />
    );
};

export default Obstacle;
