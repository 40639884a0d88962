import { VOUCHER } from "@soraseki/domain/points.js";
import { inFours } from "@soraseki/domain/text.js";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Text from "../../../components/atoms/Text/Text";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

// With a `tone` it is an answer, which must be plain at a glance across a till.
const Sign = ({ icon, tone, title, figure, message }) => {
    useAnnouncement(tone && dotted(title, figure, message));
    return (
        <Card role={tone && "alert"} style={styles.outcome}>
            <IconTile icon={icon} tone={tone} size={64} round solid={Boolean(tone)} />
            <Text variant="header" tone={tone} centred>
                {title}
            </Text>
            {!!figure && (
                <Text variant="figure" centred>
                    {figure}
                </Text>
            )}
            <Text tone={tone ? "body" : "muted"} centred>
                {message}
            </Text>
        </Card>
    );
};

const Outcome = ({ redeemed, refusal }) => {
    const { t } = useTranslation();
    const { yen } = useFormat();
    if (refusal)
        return (
            <Sign
                icon="close"
                tone="danger"
                title={t("incoming.voucher.refused")}
                message={refusal.message}
            />
        );
    if (redeemed)
        return (
            <Sign
                icon="checkmark"
                tone="success"
                title={t("incoming.voucher.done")}
                figure={t("incoming.voucher.takeOff", { value: yen(redeemed.valueYen) })}
                message={inFours(redeemed.code)}
            />
        );
    return (
        <Sign
            icon="gift-outline"
            title={t("points.voucher", { value: yen(VOUCHER.valueYen) })}
            message={t("incoming.voucher.note")}
        />
    );
};

export default Outcome;
