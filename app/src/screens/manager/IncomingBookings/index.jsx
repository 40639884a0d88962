import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Stack from "../../../components/atoms/Stack/Stack";
import DayBanner from "../../../components/molecules/DayBanner/DayBanner";
import DayBar from "../../../components/molecules/DayBar/DayBar";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import Screen from "../../../components/molecules/Screen/Screen";
import SectionLabel from "../../../components/molecules/SectionLabel/SectionLabel";
import { usePushPermission } from "../../../hooks/usePushPermission";
import { useLayout } from "../../../theme";
import ChangeDialog from "./ChangeDialog";
import GuestCard from "./GuestCard";
import GuestSheet from "./GuestSheet";
import { styles } from "./styles";
import { useIncomingBookings } from "./useIncomingBookings";

const kindOf = ({ kind }) => kind;

const IncomingBookings = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const { columns } = useLayout();
    const { restaurantId, bookingId } = params;
    const { date, today, sheet, waiting, rows, sideError, refresh, open, question, ask } =
        useIncomingBookings(params);
    usePushPermission(sheet.isSuccess);
    const openCalendar = () => navigation.navigate("SlotCalendar", { restaurantId }, { pop: true });

    const drawRow = {
        label: ({ title }) => <SectionLabel title={title} style={styles.label} />,
        booking: ({ booking }) => (
            <GuestCard booking={booking} date={date} onOpen={open} onAsk={ask} />
        ),
        more: ({ title, busy, onPress }) => (
            <Button kind="plain" small title={title} busy={busy} onPress={onPress} />
        ),
        empty: () => (
            <EmptyState
                icon="people-outline"
                title={t("incoming.empty")}
                message={t("incoming.emptyAdvice")}
                action={{ kind: "outline", title: t("incoming.checkSlots"), onPress: openCalendar }}
            />
        ),
    };
    const dialog = question && <ChangeDialog {...question} onClose={() => ask(null)} />;

    return (
        <Screen
            title={t("incoming.title")}
            action={
                <RoundButton
                    icon="calendar-outline"
                    label={t("slots.title")}
                    onPress={openCalendar}
                />
            }
        >
            <DayBar
                date={date}
                today={today}
                onChange={(day) => navigation.setParams({ date: day === today ? undefined : day })}
            />
            <PagedList
                key={date}
                query={{ ...sheet, refetch: refresh }}
                data={rows}
                getItemType={kindOf}
                overrideItemLayout={(layout, { kind }) => {
                    layout.span = kind === "booking" ? 1 : columns;
                }}
                renderItem={(row) => drawRow[row.kind](row)}
                header={
                    sheet.data && (
                        <Stack>
                            <DayBanner
                                date={date}
                                isToday={date === today}
                                totals={sheet.data.totals}
                                waiting={waiting}
                            />
                            <ErrorNotice error={sideError} onRetry={refresh} />
                        </Stack>
                    )
                }
            />
            {bookingId ? (
                <GuestSheet
                    id={bookingId}
                    listed={rows.find(({ booking }) => booking?.id === bookingId)?.booking}
                    onAsk={ask}
                    onClose={() => open(undefined)}
                >
                    {dialog}
                </GuestSheet>
            ) : (
                dialog
            )}
        </Screen>
    );
};

export default IncomingBookings;
