import { coverageOf } from "@soraseki/domain/slotHours.js";
import { planSitting } from "@soraseki/domain/slotPace.js";
import { japanTime } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Row from "../../../components/atoms/Row/Row";
import Tag from "../../../components/atoms/Tag/Tag";
import Notice from "../../../components/molecules/Notice/Notice";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useSittingWords } from "../../../utils/useSittingWords";

const MOST_SHOWN = 12;

// The slots of the sitting's first day, and the days on which the opening hours cut some off.
const SittingPreview = ({ pattern, index, hours }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSittingWords();
    const { weekdays } = pattern.sittings[index];
    const planned = planSitting(pattern, index);
    const slotsOn = (day) => planned.filter(({ weekday }) => weekday === day);
    const sample = slotsOn(weekdays[0]);
    const isCovered = coverageOf(hours);
    const cutDays = weekdays.filter((day) => slotsOn(day).some(({ start }) => !isCovered(start)));

    return (
        <>
            <Labelled label={t("slots.preview", { weekday: format.weekday(weekdays[0]) })}>
                <Row wrap gap={4}>
                    {sample.slice(0, MOST_SHOWN).map(({ start, seats }) => (
                        <Tag
                            key={start}
                            title={dotted(japanTime(start), t("slots.seats", { count: seats }))}
                        />
                    ))}
                    {sample.length > MOST_SHOWN && (
                        <Tag
                            tone="muted"
                            title={t("slots.andMore", { count: sample.length - MOST_SHOWN })}
                        />
                    )}
                </Row>
            </Labelled>
            {cutDays.length > 0 && (
                <Notice
                    tone="pending"
                    message={t("slots.cutByHours", { days: words.days(cutDays) })}
                />
            )}
        </>
    );
};

export default SittingPreview;
