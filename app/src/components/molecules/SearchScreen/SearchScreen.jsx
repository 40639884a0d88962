import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette } from "../../../theme";
import Gradient from "../../atoms/Gradient/Gradient";
import Input from "../../atoms/Input/Input";
import RoundButton from "../../atoms/RoundButton/RoundButton";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import BackButton from "../BackButton/BackButton";
import Notice from "../Notice/Notice";
import Page from "../Page/Page";
import { styles } from "./styles";

// A page whose header is a search field, ready for typing.
const SearchScreen = ({ label, text, complaint, onChangeText, children, ...field }) => {
    const { t } = useTranslation();
    const input = useRef(null);
    const clear = () => {
        onChangeText("");
        input.current.focus();
    };
    return (
        <Stack gap={0} fill>
            <Gradient style={{ paddingTop: useSafeAreaInsets().top }}>
                <Row style={styles.bar}>
                    <BackButton />
                    <Input
                        ref={input}
                        label={label}
                        hideLabel
                        placeholder={label}
                        icon="search"
                        value={text}
                        onChangeText={onChangeText}
                        autoFocus
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="search"
                        outlineColor={palette.card}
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
                        style={styles.field}
                        {...field}
                    />
                </Row>
            </Gradient>
            <Page>{complaint ? <Notice tone="danger" title={complaint} /> : children}</Page>
        </Stack>
    );
};

export default SearchScreen;
