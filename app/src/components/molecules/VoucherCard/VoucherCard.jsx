import { inFours } from "@soraseki/domain/text.js";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../utils/useFormat";
import Card from "../../atoms/Card/Card";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Tag from "../../atoms/Tag/Tag";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

const PILLS = {
    active: { tone: "success", icon: "checkmark" },
    used: { tone: "muted", icon: "restaurant" },
    expired: { tone: "muted", icon: "time" },
};

// `plain` leaves out the invitation to use it, for a reader who is not its owner.
const VoucherCard = ({
    voucher: { code, valueYen, status, expiresAt, usedAt, restaurant },
    plain,
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Card barred>
            <Row>
                <Text variant="title" fill>
                    {t("points.voucher", { value: format.yen(valueYen) })}
                </Text>
                <Tag solid title={t(`points.statuses.${status}`)} {...PILLS[status]} />
            </Row>
            {status === "active" && !plain ? (
                <Stack gap={0} style={styles.codeBox}>
                    <Text variant="headline" tone="action" centred selectable style={styles.code}>
                        {inFours(code)}
                    </Text>
                    <Text variant="caption" tone="title" centred>
                        {t("points.showCode")}
                    </Text>
                </Stack>
            ) : (
                <Text tone="muted" style={styles.code}>
                    {inFours(code)}
                </Text>
            )}
            <Text variant="caption">
                {usedAt
                    ? t("points.usedOn", {
                          date: format.dateOf(usedAt),
                          name: format.name(restaurant),
                      })
                    : t("points.validUntil", { date: format.fullDate(expiresAt) })}
            </Text>
        </Card>
    );
};

export default VoucherCard;
