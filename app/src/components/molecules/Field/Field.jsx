import { countCharacters } from "@soraseki/domain/text.js";
import { useController } from "react-hook-form";
import { useFormat } from "../../../utils/useFormat";
import Input from "../../atoms/Input/Input";
import Text from "../../atoms/Text/Text";

const Counter = ({ text, limit }) => {
    const format = useFormat();
    const count = countCharacters(text.trim());
    return (
        <Text variant="caption" tone={count > limit ? "danger" : "muted"}>
            {format.number(count)} / {format.number(limit)}
        </Text>
    );
};

// An Input bound to a form. With a `limit`, it counts the characters.
const Field = ({ control, name, limit, ...props }) => {
    const {
        field: { value, onChange, onBlur, ref },
        fieldState,
    } = useController({ control, name });
    const text = String(value ?? "");
    return (
        <Input
            ref={ref}
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            counter={limit && <Counter text={text} limit={limit} />}
            {...props}
        />
    );
};

export default Field;
