import { GENRE_SLUGS } from "@soraseki/domain/genres.js";
import { useTranslation } from "react-i18next";
import Chip from "../../atoms/Chip/Chip";
import ChipGroup from "../../atoms/ChipGroup/ChipGroup";
import { toggled } from "../../../utils/toggled";
import { useFormat } from "../../../utils/useFormat";

const GenreChoice = ({ filters: { genres }, required, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <ChipGroup>
            {!required && (
                <Chip
                    role="checkbox"
                    title={t("search.anyGenre")}
                    on={genres.length === 0}
                    onPress={() => onChange({ genres: [] })}
                />
            )}
            {GENRE_SLUGS.map((genre) => (
                <Chip
                    key={genre}
                    role="checkbox"
                    title={format.genres([genre])}
                    on={genres.includes(genre)}
                    onPress={() => onChange({ genres: toggled(genres, genre) })}
                />
            ))}
        </ChipGroup>
    );
};

export default GenreChoice;
