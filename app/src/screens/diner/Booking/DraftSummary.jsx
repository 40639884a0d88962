import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import { dotted, useFormat } from "../../../utils/useFormat";

const DraftSummary = ({ draft: { start, partySize, pointsToEarn }, obstacle, onReview }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const isConflict = Boolean(obstacle) && obstacle !== "time";
    return (
        <>
            <Row>
                <Text
                    variant="strong"
                    tone={isConflict ? "pending" : "title"}
                    aria-live="polite"
                    fill
                >
                    {obstacle
                        ? t(`booking.obstacles.${obstacle}`)
                        : dotted(format.slotDateTime(start), format.people(partySize))}
                </Text>
                {!isConflict && pointsToEarn > 0 && (
                    <Tag
                        icon="sparkles"
                        tone="success"
                        title={t("booking.earn", { count: pointsToEarn })}
                    />
                )}
            </Row>
            <Button title={t("booking.review")} disabled={Boolean(obstacle)} onPress={onReview} />
        </>
    );
};

export default DraftSummary;
