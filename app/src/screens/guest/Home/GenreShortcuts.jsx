import { GENRE_SLUGS } from "@soraseki/domain/genres.js";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/atoms/Chip/Chip";
import ChipGroup from "../../../components/atoms/ChipGroup/ChipGroup";
import Stack from "../../../components/atoms/Stack/Stack";
import SectionLabel from "../../../components/molecules/SectionLabel/SectionLabel";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const COMMONEST = GENRE_SLUGS.slice(0, 12);

const GenreShortcuts = ({ onPick }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Stack gap={4} style={styles.inset}>
            <SectionLabel title={t("search.browseGenres")} />
            <ChipGroup>
                {COMMONEST.map((genre) => (
                    <Chip
                        key={genre}
                        title={format.genres([genre])}
                        onPress={() => onPick(genre)}
                    />
                ))}
            </ChipGroup>
        </Stack>
    );
};

export default GenreShortcuts;
