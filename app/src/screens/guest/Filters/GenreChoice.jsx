import { GENRE_SLUGS } from "@soraseki/domain/genres.js";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const GenreChoice = ({ filters: { genres }, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const toggled = (genre) =>
        genres.includes(genre) ? genres.filter((other) => other !== genre) : [...genres, genre];
    return (
        <Row wrap style={styles.chips}>
            <Chip
                role="checkbox"
                title={t("search.anyGenre")}
                on={genres.length === 0}
                onPress={() => onChange({ genres: [] })}
            />
            {GENRE_SLUGS.map((genre) => (
                <Chip
                    key={genre}
                    role="checkbox"
                    title={format.genres([genre])}
                    on={genres.includes(genre)}
                    onPress={() => onChange({ genres: toggled(genre) })}
                />
            ))}
        </Row>
    );
};

export default GenreChoice;
