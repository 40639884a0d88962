import { useIsFocused, useNavigation } from "@react-navigation/native";
import { couponStanding } from "@soraseki/domain/couponStanding.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import MeshBackground from "../../../components/molecules/MeshBackground/MeshBackground";
import Page from "../../../components/molecules/Page/Page";
import { useCall } from "../../../hooks/useCall";
import { useNow } from "../../../stores/clock";
import { useFilters } from "../../../stores/filters";
import BrightScreen from "./BrightScreen";
import CouponCard from "./CouponCard";
import { styles } from "./styles";

// In any other standing the card is not drawn at all, so that it cannot be shown by mistake.
const WITH_CARD = ["usable", "notYet", "mustAttach", "awaitingAnswer"];

const BookButton = ({ coupon, restaurant }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const call = useCall();
    const { party } = useFilters();
    const startsLater = useNow(japanDate) < coupon.validFrom;
    return restaurant.onlineBooking ? (
        <Button
            title={t("restaurant.coupon.bookWith")}
            onPress={() =>
                navigation.navigate("Booking", {
                    restaurantId: restaurant.id,
                    couponId: coupon.id,
                    party,
                    ...(startsLater && { date: coupon.validFrom }),
                })
            }
        />
    ) : (
        <Button
            icon="call"
            title={t("restaurant.callToBook")}
            onPress={() => call(restaurant.phone)}
        />
    );
};

const CouponView = ({ coupon, restaurant, booking }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const standing = useNow((now) => (coupon ? couponStanding(coupon, booking, now) : "withdrawn"));
    const isListed = restaurant.status === "live";

    if (!WITH_CARD.includes(standing)) {
        return (
            <EmptyState
                icon="ticket-outline"
                title={t(`restaurant.coupon.${standing}`)}
                message={t(isListed ? "restaurant.coupon.goneMessage" : "restaurant.gone")}
                action={
                    isListed && {
                        title: t("restaurant.coupon.seeRestaurant"),
                        onPress: () =>
                            navigation.popTo("Restaurant", { restaurantId: restaurant.id }),
                    }
                }
            />
        );
    }
    const leadsToBooking = isListed && !booking && standing !== "usable";
    return (
        <MeshBackground>
            {isFocused && standing === "usable" && <BrightScreen />}
            <Page
                style={styles.page}
                footer={leadsToBooking && <BookButton coupon={coupon} restaurant={restaurant} />}
            >
                <CouponCard
                    coupon={coupon}
                    restaurant={restaurant}
                    booking={booking}
                    standing={standing}
                />
            </Page>
        </MeshBackground>
    );
};

export default CouponView;
