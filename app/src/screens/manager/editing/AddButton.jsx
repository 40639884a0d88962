import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Text from "../../../components/atoms/Text/Text";

const AddButton = ({ count, limit, ...button }) => {
    const { t } = useTranslation();
    const isFull = count >= limit;
    return (
        <>
            {isFull && (
                <Text variant="caption" centred>
                    {t("editors.full", { limit })}
                </Text>
            )}
            <Button icon="add" disabled={isFull} {...button} />
        </>
    );
};

export default AddButton;
