import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Notice from "../../../components/molecules/Notice/Notice";
import { useCall } from "../../../hooks/useCall";
import { useFormat } from "../../../utils/useFormat";

const NoRoom = ({ status, partySize, phone, nextOpenDate, onChoose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const call = useCall();
    if (status === "open") return null;
    const byPhone = status !== "closed" && {
        message: t("booking.tryCalling"),
        action: { title: t("common.call"), onPress: () => call(phone) },
    };
    return (
        <>
            <Notice
                tone="pending"
                title={t(`booking.noRoom.${status}`, { party: format.people(partySize) })}
                {...byPhone}
            />
            {nextOpenDate && (
                <Button
                    kind="outline"
                    small
                    title={t("booking.tryDate", { date: format.date(nextOpenDate) })}
                    onPress={() => onChoose(nextOpenDate)}
                />
            )}
        </>
    );
};

export default NoRoom;
