import { useTranslation } from "react-i18next";
import { narrowColumn, wideColumn } from "../../../theme";
import Card from "../../atoms/Card/Card";
import Skeleton from "../../atoms/Skeleton/Skeleton";
import Stack from "../../atoms/Stack/Stack";
import { styles } from "./styles";

// `flush` is for use inside a page or sheet, which has its own margins.
const LoadingCards = ({ count = 3, photo, wide, flush }) => {
    const { t } = useTranslation();
    return (
        <Stack
            role="progressbar"
            aria-label={t("common.loading")}
            style={[wide ? wideColumn : narrowColumn, styles.list, !flush && styles.padded]}
        >
            {Array.from({ length: count }, (_, index) => (
                <Card key={index}>
                    {photo && <Skeleton height={130} />}
                    <Skeleton width="55%" height={18} />
                    <Skeleton width="85%" />
                    <Skeleton width="35%" />
                </Card>
            ))}
        </Stack>
    );
};

export default LoadingCards;
