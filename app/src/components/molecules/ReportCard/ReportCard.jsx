import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../atoms/Card/Card";
import IconTile from "../../atoms/IconTile/IconTile";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import PhotoGrid from "../PhotoGrid/PhotoGrid";
import Sheet from "../Sheet/Sheet";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

// The opening of a report, which a tap shows in full. `header` takes the place of the
// reporter's line, and children follow the photos.
const ReportCard = ({
    report: { title, body, photos, reporterName, visitDate },
    header,
    children,
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [isOpen, setOpen] = useState(false);
    const heading = (titleLines) => (
        <>
            {header ?? (
                <Row>
                    <IconTile icon="person" round />
                    <Stack gap={0} fill>
                        <Text variant="tag">
                            {reporterName || t("restaurant.reports.formerMember")}
                        </Text>
                        <Text variant="caption">
                            {t("restaurant.reports.visited", { date: format.fullDate(visitDate) })}
                        </Text>
                    </Stack>
                </Row>
            )}
            <Text variant="title" numberOfLines={titleLines}>
                {title}
            </Text>
        </>
    );
    return (
        <Card>
            <Touchable onPress={() => setOpen(true)} style={styles.opening}>
                {heading(2)}
                <Text numberOfLines={3}>{body.replace(/\s+/g, " ")}</Text>
                <Text variant="tag" tone="action">
                    {t("restaurant.reports.read")}
                </Text>
            </Touchable>
            <PhotoGrid photos={photos} most={3} />
            {children}
            {isOpen && (
                <Sheet title={t("restaurant.reports.one")} onClose={() => setOpen(false)}>
                    <Card>
                        {heading()}
                        <Text selectable style={styles.body}>
                            {body}
                        </Text>
                        <PhotoGrid photos={photos} />
                    </Card>
                </Sheet>
            )}
        </Card>
    );
};

export default ReportCard;
