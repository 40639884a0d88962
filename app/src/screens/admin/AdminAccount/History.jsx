import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Photo from "../../../components/atoms/Photo/Photo";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Notice from "../../../components/molecules/Notice/Notice";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import PointEntryCard from "../../../components/molecules/PointEntryCard/PointEntryCard";
import StatusPill from "../../../components/molecules/StatusPill/StatusPill";
import VoucherCard from "../../../components/molecules/VoucherCard/VoucherCard";
import { useAdminList } from "../../../queries/admin";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useVisitTime } from "../../../utils/useVisitTime";
import { styles } from "../moderating/styles";
import Summary from "../moderating/Summary";

const BookingItem = ({ booking }) => {
    const navigation = useNavigation();
    const format = useFormat();
    const visitTime = useVisitTime();
    const { restaurantId, restaurant, status, start, partySize, reference } = booking;
    return (
        <Card>
            <Summary
                picture={<Photo path={restaurant.cover?.cardUrl} style={styles.cover} />}
                tags={<StatusPill status={status} />}
                name={format.name(restaurant)}
                details={[visitTime(start), dotted(format.people(partySize), reference)]}
                onPress={() => navigation.push("AdminRestaurant", { restaurantId })}
            />
        </Card>
    );
};

const LISTS = {
    bookings: { icon: "calendar-outline", draw: (booking) => <BookingItem booking={booking} /> },
    points: { icon: "sparkles-outline", draw: (entry) => <PointEntryCard entry={entry} /> },
    vouchers: { icon: "gift-outline", draw: (voucher) => <VoucherCard voucher={voucher} plain /> },
};

const History = ({ kind, user: { id, pointsBalance, suspendedAt } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { icon, draw } = LISTS[kind];
    const frozen = suspendedAt ? t("admin.frozen") : undefined;
    const headers = {
        points: (
            <Banner
                icon="sparkles"
                heading={t("admin.balance")}
                figure={t("points.balance", { points: format.number(pointsBalance) })}
                caption={frozen}
            />
        ),
        vouchers: frozen && <Notice icon="snow" message={frozen} />,
    };
    return (
        <Stack gap={0} fill>
            <PagedList
                query={useAdminList(["users", id, kind])}
                header={headers[kind]}
                renderItem={draw}
                empty={<EmptyState icon={icon} title={t(`admin.noHistory.${kind}`)} />}
            />
        </Stack>
    );
};

export default History;
