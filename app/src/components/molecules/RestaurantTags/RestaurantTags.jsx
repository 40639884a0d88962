import { useTranslation } from "react-i18next";
import Row from "../../atoms/Row/Row";
import Tag from "../../atoms/Tag/Tag";

const RestaurantTags = ({ onlineBooking = true, instantBooking, hasCoupon, openNow }) => {
    const { t } = useTranslation();
    if (onlineBooking && !instantBooking && !hasCoupon && !openNow) return null;
    return (
        <Row gap={6} wrap>
            {instantBooking && <Tag icon="flash" title={t("common.instant")} />}
            {!onlineBooking && <Tag icon="call" tone="muted" title={t("common.byPhone")} />}
            {hasCoupon && <Tag icon="ticket" tone="pending" title={t("common.coupon")} />}
            {openNow && <Tag icon="time" tone="success" title={t("common.openNow")} />}
        </Row>
    );
};

export default RestaurantTags;
