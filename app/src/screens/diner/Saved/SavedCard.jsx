import { unexpired } from "@soraseki/domain/coupons.js";
import { View } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import Photo from "../../../components/atoms/Photo/Photo";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import CouponRow from "../../../components/molecules/CouponRow/CouponRow";
import HeartButton from "../../../components/molecules/HeartButton/HeartButton";
import RestaurantTags from "../../../components/molecules/RestaurantTags/RestaurantTags";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const SavedCard = ({ restaurant, today, saved, onToggle, onOpen, onCoupon }) => {
    const format = useFormat();
    const { cover, genres, budgetBand, nearestStation, instantBooking, coupons } = restaurant;
    const name = format.name(restaurant);
    return (
        <Card flush>
            <Touchable label={name} onPress={onOpen} style={styles.summary}>
                <Photo path={cover?.cardUrl} style={styles.photo} />
                <Stack gap={2} fill>
                    <Text variant="title" numberOfLines={2} style={styles.name}>
                        {name}
                    </Text>
                    <Text variant="caption" numberOfLines={1}>
                        {format.genres(genres)}
                    </Text>
                    <Text variant="caption">
                        {dotted(
                            format.budget(budgetBand),
                            nearestStation && format.name(nearestStation),
                        )}
                    </Text>
                    <RestaurantTags instantBooking={instantBooking} />
                </Stack>
            </Touchable>
            <HeartButton
                name={name}
                saved={saved}
                on="card"
                onPress={onToggle}
                style={styles.heart}
            />
            {unexpired(coupons, today).map((coupon) => (
                <View key={coupon.id} style={styles.coupon}>
                    <CouponRow
                        coupon={coupon}
                        restaurant={restaurant}
                        today={today}
                        onPress={() => onCoupon(coupon.id)}
                    />
                </View>
            ))}
        </Card>
    );
};

export default SavedCard;
