import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Text from "../../../components/atoms/Text/Text";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import { usePublish } from "../../../queries/listings";
import { showToast } from "../../../stores/toast";

// Until there are hours, which publishing needs, it leads to them instead.
const PublishButton = ({ listing: { id, hours, approvalNeeded }, onSetHours }) => {
    const { t } = useTranslation();
    const { mutate, isPending, error } = usePublish(id, ({ status }) =>
        showToast(
            t(status === "live" ? "editors.dashboard.published" : "editors.dashboard.submitted"),
        ),
    );
    if (hours.length === 0)
        return <Button title={t("editors.dashboard.setHours")} onPress={onSetHours} />;
    return (
        <>
            <ErrorNotice error={error} onRetry={mutate} />
            <Text variant="caption" centred>
                {t(`editors.dashboard.goesLive.${approvalNeeded ?? "now"}`)}
            </Text>
            <Button title={t("editors.dashboard.publish")} busy={isPending} onPress={mutate} />
        </>
    );
};

export default PublishButton;
