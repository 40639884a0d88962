import { Children } from "react";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";

// Two fields side by side.
const Pair = ({ children }) => (
    <Row gap={12} align="flex-start">
        {Children.map(children, (field) => (
            <Stack fill>{field}</Stack>
        ))}
    </Row>
);

export default Pair;
