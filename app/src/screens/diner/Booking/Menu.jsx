import { courseFits } from "@soraseki/domain/bookingTerms.js";
import { useTranslation } from "react-i18next";
import ChoiceRow from "../../../components/molecules/ChoiceRow/ChoiceRow";
import Section from "../../../components/molecules/Section/Section";
import { dotted, useFormat } from "../../../utils/useFormat";

const Menu = ({ courses, draft, onChoose }) => {
    const { t } = useTranslation();
    const format = useFormat();

    const rowOf = (course) => {
        const { id, name, priceYen, description } = course;
        const sizes = format.partyRange(course);
        const fits = courseFits(course, draft.partySize);
        const chosen = course === draft.course;
        const terms = fits
            ? dotted(sizes, t("booking.perPerson"))
            : t("booking.courseUnfit", { sizes });
        return (
            <ChoiceRow
                key={id}
                title={name}
                caption={chosen && description ? `${terms}\n${description}` : terms}
                figure={format.yen(priceYen)}
                chosen={chosen}
                disabled={!fits}
                onPress={() => onChoose(id)}
            />
        );
    };

    return (
        <Section title={t("booking.menu")}>
            <ChoiceRow
                title={t("booking.seatOnly")}
                caption={t("booking.seatOnlyHint")}
                chosen={!draft.course}
                onPress={() => onChoose(undefined)}
            />
            {courses.map(rowOf)}
        </Section>
    );
};

export default Menu;
