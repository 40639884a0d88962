import { LIMITS } from "@soraseki/domain/limits.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Field from "../../../components/molecules/Field/Field";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { styles } from "./styles";

const NoteRow = ({ control }) => {
    const { t } = useTranslation();
    const [writing, setWriting] = useState(Boolean(useWatch({ control, name: "note" })));
    return writing ? (
        <Field
            control={control}
            name="note"
            label={t("booking.note")}
            hint={t("booking.noteHint")}
            limit={LIMITS.note}
            multiline
            rows={3}
            autoFocus
            style={styles.note}
        />
    ) : (
        <SettingsRow
            icon="create-outline"
            title={t("booking.addNote")}
            subtitle={t("booking.noteHint")}
            onPress={() => setWriting(true)}
        />
    );
};

export default NoteRow;
