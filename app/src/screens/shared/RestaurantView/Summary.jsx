import { isCouponValidOn } from "@soraseki/domain/coupons.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import RestaurantTags from "../../../components/molecules/RestaurantTags/RestaurantTags";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useNow } from "../../../stores/clock";
import { chooseJapanTime } from "../../../stores/hoursZone";
import { dotted, useFormat } from "../../../utils/useFormat";
import HoursSheet from "./HoursSheet";
import { useHours } from "./useHours";

const Summary = ({ restaurant, book, open }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useNow(japanDate);
    const hours = useHours(restaurant);
    const [showsWeek, setShowsWeek] = useState(false);
    const { genres, budgetBand, coupons, address, nearestStation: station } = restaurant;
    return (
        <Stack>
            <Stack gap={6}>
                <Stack gap={0}>
                    <Text variant="headline" role="heading" selectable>
                        {format.name(restaurant)}
                    </Text>
                    <Text variant="caption" selectable>
                        {dotted(
                            format.otherName(restaurant),
                            format.genres(genres),
                            format.budget(budgetBand),
                        )}
                    </Text>
                </Stack>
                <RestaurantTags
                    instantBooking={book && restaurant.instantBooking}
                    hasCoupon={coupons.some((coupon) => isCouponValidOn(coupon, today))}
                    openNow={hours.isOpen}
                />
            </Stack>
            <SectionCard>
                {restaurant.hours.length > 0 && (
                    <SettingsRow
                        icon="time-outline"
                        title={hours.headline}
                        subtitle={hours.todayLine}
                        onPress={() => setShowsWeek(true)}
                    />
                )}
                <SettingsRow
                    icon={station ? "train-outline" : "location-outline"}
                    title={
                        station
                            ? t("restaurant.walk", {
                                  minutes: station.walkMinutes,
                                  station: format.name(station),
                              })
                            : t("restaurant.access")
                    }
                    subtitle={address}
                    onPress={() => open("Access")}
                />
                {hours.followsOtherClock && (
                    <SettingsRow
                        icon="globe-outline"
                        tone="pending"
                        title={t("search.useJapanTime")}
                        subtitle={t("search.phoneClock")}
                        onPress={() => chooseJapanTime(true)}
                    />
                )}
            </SectionCard>
            {showsWeek && (
                <HoursSheet
                    restaurant={restaurant}
                    hours={hours}
                    onClose={() => setShowsWeek(false)}
                />
            )}
        </Stack>
    );
};

export default Summary;
