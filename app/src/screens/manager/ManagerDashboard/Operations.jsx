import { useIsFocused } from "@react-navigation/native";
import { diningDayOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import Tag from "../../../components/atoms/Tag/Tag";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import DayBanner from "../../../components/molecules/DayBanner/DayBanner";
import Notice from "../../../components/molecules/Notice/Notice";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useDaySheet, useRequests } from "../../../queries/incoming";
import { useNow } from "../../../stores/clock";

// The day-to-day of a restaurant that has been published.
const Operations = ({ listing, parts: { slots, ...page }, open }) => {
    const { t } = useTranslation();
    const isInView = useIsFocused();
    const today = useNow(diningDayOf);
    const sheet = useDaySheet(listing.id, today, isInView);
    const waiting = useRequests(listing.id, isInView).data?.total;
    const openBookings = () => open("IncomingBookings");

    return (
        <>
            {listing.onlineBooking && slots.isDone === false && (
                <Notice
                    tone="pending"
                    title={t("editors.slots.none")}
                    message={t("editors.slots.noneAdvice")}
                    action={{ title: t("editors.slots.add"), onPress: slots.row.onPress }}
                />
            )}
            {sheet.isPending && <Skeleton height={114} />}
            {sheet.data && (
                <Touchable onPress={openBookings}>
                    <DayBanner date={today} isToday totals={sheet.data.totals} waiting={waiting} />
                </Touchable>
            )}
            <Section title={t("editors.dashboard.service")}>
                <SectionCard>
                    <SettingsRow
                        icon="people-outline"
                        title={t("incoming.title")}
                        subtitle={!waiting && t("editors.dashboard.bookingsHint")}
                        onPress={openBookings}
                    >
                        {waiting > 0 && (
                            <Tag
                                solid
                                tone="pending"
                                title={t("editors.dashboard.toAnswer", { count: waiting })}
                            />
                        )}
                    </SettingsRow>
                    <SettingsRow {...slots.row} />
                    <SettingsRow
                        icon="gift-outline"
                        title={t("incoming.voucher.title")}
                        subtitle={t("editors.dashboard.redeemHint")}
                        onPress={() => open("RedeemVoucher")}
                    />
                </SectionCard>
            </Section>
            <Section title={t("editors.dashboard.page")}>
                <SectionCard>
                    {Object.entries(page).map(([name, { row }]) => (
                        <SettingsRow key={name} {...row} />
                    ))}
                </SectionCard>
            </Section>
        </>
    );
};

export default Operations;
