import { useRef } from "react";
import { useTranslation } from "react-i18next";
import Input from "../../atoms/Input/Input";
import RoundButton from "../../atoms/RoundButton/RoundButton";

const SearchField = ({ label, text, complaint, onChangeText, ...field }) => {
    const { t } = useTranslation();
    const input = useRef(null);
    const clear = () => {
        onChangeText("");
        input.current.focus();
    };
    return (
        <Input
            ref={input}
            label={label}
            hideLabel
            placeholder={label}
            icon="search"
            value={text}
            error={complaint}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
                text !== "" && (
                    <RoundButton
                        on="card"
                        tone="muted"
                        icon="close-circle"
                        label={t("search.clearText")}
                        onPress={clear}
                    />
                )
            }
            {...field}
        />
    );
};

export default SearchField;
