import { whyNotAllowed } from "@soraseki/domain/bookingStatus.js";
import { MINUTE } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import { useChangeGuestBooking } from "../../../queries/incoming";
import { useNow } from "../../../stores/clock";
import { showToast } from "../../../stores/toast";
import { useFormat } from "../../../utils/useFormat";

// The welcome answer takes one tap. The other asks first, since it cannot be undone.
const CHOICES = [
    { yes: "confirm", no: "decline" },
    { yes: "complete", no: "noShow" },
];

const TimeLeft = ({ answerBy }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const minutes = useNow((now) => Math.max(1, Math.round((Date.parse(answerBy) - now) / MINUTE)));
    return (
        <Text variant="tag" tone="pending">
            {t("incoming.timeLeft", { time: format.duration(minutes * MINUTE) })}
        </Text>
    );
};

const NextSteps = ({ booking, onAsk }) => {
    const { t } = useTranslation();
    const { mutate, isPending, error } = useChangeGuestBooking();
    const choice = useNow((now) => CHOICES.find(({ yes }) => !whyNotAllowed(yes, booking, now)));
    if (!choice) return null;
    const { yes, no } = choice;
    const agree = () =>
        mutate(
            { id: booking.id, change: yes },
            // Changed elsewhere meanwhile: these buttons are about to go, and their notice with them.
            { onError: ({ code, message }) => code === "wrongStatus" && showToast(message) },
        );
    return (
        <Stack gap={8}>
            {booking.answerBy && <TimeLeft answerBy={booking.answerBy} />}
            <ErrorNotice error={error} onRetry={agree} />
            <Row align="stretch">
                <Button
                    kind="outline"
                    small
                    fill
                    title={t(`incoming.${no}.action`)}
                    disabled={isPending}
                    onPress={() => onAsk({ booking, change: no })}
                />
                <Button
                    small
                    fill
                    title={t(`incoming.${yes}.action`)}
                    busy={isPending}
                    onPress={agree}
                />
            </Row>
        </Stack>
    );
};

export default NextSteps;
