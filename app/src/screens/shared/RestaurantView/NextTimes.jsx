import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import Text from "../../../components/atoms/Text/Text";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import Notice from "../../../components/molecules/Notice/Notice";
import Times from "../../../components/molecules/RestaurantCard/Times";
import Section from "../../../components/molecules/Section/Section";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";
import { useNextTimes } from "./useNextTimes";

const NextTimes = ({ restaurant, open }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { party, date, isToday, slots, error, retry } = useNextTimes(restaurant.id);
    const people = format.people(party);

    const content = () => {
        if (error) return <ErrorNotice error={error} onRetry={retry} />;
        if (!slots) return <Skeleton height={98} />;
        if (slots.length === 0) return <Notice message={t("restaurant.times.none", { people })} />;
        return (
            <Card flush>
                <Text variant="strong" style={styles.timesDay}>
                    {dotted(isToday ? t("common.today") : format.date(date), people)}
                </Text>
                <Times
                    name={format.name(restaurant)}
                    times={slots}
                    onPick={({ id }) => open("Booking", { slotId: id, date, party })}
                />
            </Card>
        );
    };

    return (
        <Section
            title={t("restaurant.times.title")}
            action={
                date && {
                    title: t("restaurant.times.other"),
                    onPress: () => open("Booking", { date, party }),
                }
            }
        >
            {content()}
        </Section>
    );
};

export default NextTimes;
