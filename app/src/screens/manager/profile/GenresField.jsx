import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Chip from "../../../components/atoms/Chip/Chip";
import ChipGroup from "../../../components/atoms/ChipGroup/ChipGroup";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import GenreChoice from "../../../components/molecules/GenreChoice/GenreChoice";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { toggled } from "../../../utils/toggled";
import { useFormat } from "../../../utils/useFormat";

const GenresField = ({ control, name, label }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const {
        field: { value: genres, onChange },
        fieldState,
    } = useController({ control, name });
    const [choosing, setChoosing] = useState(false);
    const close = () => setChoosing(false);
    return (
        <Labelled label={label} error={fieldState.error?.message}>
            <ChipGroup>
                {genres.map((genre) => (
                    <Chip
                        key={genre}
                        on
                        title={format.genres([genre])}
                        label={t("editors.profile.removeGenre", { genre: format.genres([genre]) })}
                        trailingIcon="close"
                        onPress={() => onChange(toggled(genres, genre))}
                    />
                ))}
                <Chip
                    icon="add"
                    title={t("editors.profile.chooseGenres")}
                    onPress={() => setChoosing(true)}
                />
            </ChipGroup>
            {choosing && (
                <Sheet
                    title={label}
                    onClose={close}
                    footer={<Button title={t("common.done")} onPress={close} />}
                >
                    <GenreChoice
                        required
                        filters={{ genres }}
                        onChange={(choice) => onChange(choice.genres)}
                    />
                </Sheet>
            )}
        </Labelled>
    );
};

export default GenresField;
