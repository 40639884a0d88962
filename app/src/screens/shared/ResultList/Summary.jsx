import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { isBookNow } from "../../../stores/filters";
import { dotted } from "../../../utils/useFormat";
import { TOGGLES, useFilterWords } from "../../../hooks/useFilterWords";
import HoursZoneNotice from "./HoursZoneNotice";
import SortButton from "./SortButton";

// Their chips may have scrolled out of sight.
const SPELLED_OUT = ["genres", "budget", ...TOGGLES];

const Summary = ({ filters, found }) => {
    const { t } = useTranslation();
    const words = useFilterWords();
    const { date, party, instant, onlineBooking } = filters;
    // Otherwise the count takes in restaurants that book by phone, whose tables we cannot see.
    const haveTables = date && (instant || onlineBooking);
    // The title "Book now" already says so.
    const listed = { ...filters, instant: instant && !isBookNow(filters) };
    const inForce = dotted(...SPELLED_OUT.map((name) => listed[name] && words[name](listed[name])));
    return (
        <Stack>
            <HoursZoneNotice filtersByHours={filters.openNow} />
            {found.total > 0 && (
                <Row align="flex-start">
                    <Stack gap={0} fill>
                        <Text variant="strong" tone="title" aria-live="polite">
                            {t(haveTables ? "search.tables" : "search.found", {
                                count: found.total,
                                total: words.total(found),
                                party,
                            })}
                        </Text>
                        {inForce !== "" && <Text variant="caption">{inForce}</Text>}
                    </Stack>
                    <SortButton sort={filters.sort} />
                </Row>
            )}
        </Stack>
    );
};

export default Summary;
