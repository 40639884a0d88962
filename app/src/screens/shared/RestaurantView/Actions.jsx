import { formatPhone } from "@soraseki/domain/phone.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import { useCall } from "../../../hooks/useCall";
import { styles } from "./styles";

const Actions = ({ restaurant: { phone, instantBooking }, isListed, book }) => {
    const { t } = useTranslation();
    const dial = useCall();
    const call = { icon: "call", title: t("common.call"), onPress: () => dial(phone) };
    if (!isListed) return <Button {...call} />;
    return book ? (
        <Row align="stretch">
            <Button {...call} kind="outline" style={styles.call} />
            <Button
                fill
                title={t(instantBooking ? "restaurant.book" : "restaurant.request")}
                onPress={book}
            />
        </Row>
    ) : (
        <>
            <Text variant="caption" centred>
                {t("restaurant.byPhone", { number: formatPhone(phone) })}
            </Text>
            <Button {...call} title={t("restaurant.callToBook")} />
        </>
    );
};

export default Actions;
