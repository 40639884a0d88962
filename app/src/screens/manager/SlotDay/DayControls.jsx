import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import { useChangeDay } from "../../../queries/managerSlots";

const DayControls = ({ restaurantId, day: { date, closed, slots } }) => {
    const { t } = useTranslation();
    const change = useChangeDay(restaurantId, date);
    const stopped = slots.length > 0 && slots.every((slot) => slot.stopped);
    const isChanging = (what) => change.isPending && what in change.variables;

    return (
        <Stack gap={8}>
            <Row align="stretch">
                <Button
                    kind="outline"
                    small
                    fill
                    icon={stopped ? "play" : "pause"}
                    title={t(stopped ? "slots.resume.day" : "slots.stop.day")}
                    disabled={closed || slots.length === 0}
                    busy={isChanging("stopped")}
                    onPress={() => change.mutate({ stopped: !stopped })}
                />
                <Button
                    kind="outline"
                    small
                    fill
                    icon={closed ? "sunny" : "moon"}
                    title={t(closed ? "slots.reopenDate" : "slots.closeDate")}
                    busy={isChanging("closed")}
                    onPress={() => change.mutate({ closed: !closed })}
                />
            </Row>
            <ErrorNotice error={change.error} onRetry={() => change.mutate(change.variables)} />
        </Stack>
    );
};

export default DayControls;
