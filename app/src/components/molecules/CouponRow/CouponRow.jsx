import { useTranslation } from "react-i18next";
import { dotted, useFormat } from "../../../utils/useFormat";
import Icon from "../../atoms/Icon/Icon";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

const CouponRow = ({ coupon, restaurant, today, onPress }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const day = (date) =>
        date.slice(0, 4) === today.slice(0, 4) ? format.shortDate(date) : format.fullDate(date);
    const beforehand = restaurant.onlineBooking ? "attach" : "mention";
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <Icon name="ticket" tone="pending" size={26} />
            <Stack gap={0} fill>
                <Text variant="strong" tone="title">
                    {coupon.title}
                </Text>
                <Text variant="caption">
                    {dotted(
                        t(
                            `restaurant.coupon.${coupon.mustMentionAtBooking ? beforehand : "showAtTable"}`,
                        ),
                        t(`restaurant.coupon.${coupon.validFrom > today ? "between" : "until"}`, {
                            from: day(coupon.validFrom),
                            date: day(coupon.validTo),
                        }),
                    )}
                </Text>
            </Stack>
            <Icon name="chevron-forward" tone="muted" size={18} />
        </Touchable>
    );
};

export default CouponRow;
