import Chip from "../../atoms/Chip/Chip";
import ChipGroup from "../../atoms/ChipGroup/ChipGroup";

// Chips of which one is on. Children follow them in the same row.
const OneOf = ({ label, options, value, titleOf, onPick, children }) => (
    <ChipGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
            <Chip
                key={String(option)}
                role="radio"
                title={titleOf(option)}
                on={option === value}
                onPress={() => onPick(option)}
            />
        ))}
        {children}
    </ChipGroup>
);

export default OneOf;
