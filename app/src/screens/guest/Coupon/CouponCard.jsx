import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import Photo from "../../../components/atoms/Photo/Photo";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useLayout } from "../../../theme";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";
import Instruction from "./Instruction";
import Obstacle from "./Obstacle";
import { styles } from "./styles";

// On a short phone the photo gives way, so that the staff see the whole card at once.
const photoHeightFor = (height) => height * (height < 700 ? 0.13 : 0.18);

const Fact = ({ label, value, align }) => (
    <Stack gap={0} align={align}>
        <Text variant="caption">{label}</Text>
        <Text variant="title">{value}</Text>
    </Stack>
);

const CouponCard = ({ coupon, restaurant, booking, standing }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const isAbroad = useIsAbroad();
    const { height } = useLayout();
    const otherName = format.otherName(restaurant);
    const isUsable = standing === "usable";
    const isAttached = booking && standing !== "awaitingAnswer";
    return (
        <Card flush style={styles.card}>
            <Photo path={restaurant.cover?.cardUrl} style={{ height: photoHeightFor(height) }} />
            <Stack style={styles.offer}>
                {/* Above the offer, so that long conditions cannot push it out of sight. */}
                {!isUsable && (
                    <Obstacle coupon={coupon} restaurant={restaurant} standing={standing} />
                )}
                <View>
                    <Text variant="label" centred numberOfLines={2}>
                        {format.name(restaurant)}
                    </Text>
                    {otherName && (
                        <Text variant="caption" centred numberOfLines={1}>
                            {otherName}
                        </Text>
                    )}
                </View>
                <Text
                    variant={coupon.title.length > 20 ? "headline" : "figure"}
                    role="heading"
                    aria-level={2}
                    centred
                >
                    {coupon.title}
                </Text>
                {!!coupon.conditions && <Text centred>{coupon.conditions}</Text>}
            </Stack>
            <View style={styles.tear}>
                <View style={styles.dashes} />
            </View>
            <Stack gap={14} style={styles.stub}>
                <Row spread wrap style={!isAttached && styles.alone}>
                    <Fact
                        label={dotted(
                            t("restaurant.coupon.validUntil"),
                            isAbroad && t("common.japanTime"),
                        )}
                        value={format.fullDate(coupon.validTo)}
                        align={isAttached ? "flex-start" : "center"}
                    />
                    {isAttached && (
                        <Fact
                            label={t("restaurant.coupon.attachedTo")}
                            value={booking.reference}
                            align="flex-end"
                        />
                    )}
                </Row>
                {isUsable && <Instruction />}
                {booking && (
                    <Text variant="caption" centred>
                        {dotted(
                            format.slotDateTime(booking.start),
                            format.people(booking.partySize),
                        )}
                    </Text>
                )}
            </Stack>
        </Card>
    );
};

export default CouponCard;
