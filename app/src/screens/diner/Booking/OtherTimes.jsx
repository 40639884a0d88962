import { nearestThatFit } from "@soraseki/domain/seatings.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Section from "../../../components/molecules/Section/Section";
import { useFormat } from "../../../utils/useFormat";
import TimeTiles from "./TimeTiles";

const MOST_OFFERED = 4;

const OtherTimes = ({ query, draft, onChoose, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const others = query.data?.items.filter(({ id }) => id !== draft.slotId) ?? [];
    const nearest = nearestThatFit(others, draft, MOST_OFFERED);
    if (nearest.length === 0)
        return <Button title={t("booking.otherDay")} busy={query.isFetching} onPress={onClose} />;
    return (
        <Section
            title={t("booking.nearestTimes", { party: format.people(draft.partySize) })}
            action={{ title: t("common.seeAll"), onPress: onClose }}
        >
            <TimeTiles slots={nearest} draft={draft} onChoose={onChoose} />
        </Section>
    );
};

export default OtherTimes;
