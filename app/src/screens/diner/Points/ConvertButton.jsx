import { VOUCHER } from "@soraseki/domain/points.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import { useConvertPoints } from "../../../queries/points";
import { showToast } from "../../../stores/toast";
import { useFormat } from "../../../utils/useFormat";

const ConvertButton = ({ balance, onConverted }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const convert = useConvertPoints();
    const [asking, setAsking] = useState(false);

    const ask = () => {
        convert.reset();
        setAsking(true);
    };

    const finish = () => {
        setAsking(false);
        showToast(t("points.converted"));
        onConverted();
    };

    return (
        <>
            <Button
                icon="gift-outline"
                title={t("points.convert")}
                disabled={balance < VOUCHER.points}
                onPress={ask}
            />
            <ConfirmDialog
                visible={asking}
                icon="gift-outline"
                title={t("points.convertTitle", { points: VOUCHER.points })}
                message={t("points.convertNote", {
                    value: format.yen(VOUCHER.valueYen),
                    days: VOUCHER.validDays,
                })}
                confirmTitle={t("points.convertYes")}
                // Still busy while it fades out, or a late second tap would convert again.
                busy={convert.isPending || convert.isSuccess}
                error={convert.error}
                onConfirm={() => convert.mutate({}, { onSuccess: finish })}
                onClose={() => setAsking(false)}
            />
        </>
    );
};

export default ConvertButton;
