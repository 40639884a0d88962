import { groupByMeal } from "@soraseki/domain/meals.js";
import { useTranslation } from "react-i18next";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import Section from "../../../components/molecules/Section/Section";
import { dotted } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";
import TimeTiles from "./TimeTiles";

const Times = ({ query: { data, error }, ...tiles }) => {
    const { t } = useTranslation();
    const zone = useIsAbroad() && t("common.japanTime");
    if (!data) return error ? null : <Skeleton height={144} />;
    return groupByMeal(data.items).map(({ meal, slots }) => (
        <Section key={slots[0].id} title={dotted(t(`booking.meals.${meal}`), zone)}>
            <TimeTiles slots={slots} {...tiles} />
        </Section>
    ));
};

export default Times;
