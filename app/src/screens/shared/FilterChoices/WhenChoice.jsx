import Stack from "../../../components/atoms/Stack/Stack";
import DayChoice from "./DayChoice";
import TimeChoice from "./TimeChoice";

const WhenChoice = (props) => (
    <Stack gap={8}>
        <DayChoice {...props} />
        <TimeChoice {...props} />
    </Stack>
);

export default WhenChoice;
