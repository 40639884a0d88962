import { useState } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { GUTTER, narrowColumn, useBottomSpace, wideColumn } from "../../../theme";
import Stack from "../../atoms/Stack/Stack";
import Footer from "../Footer/Footer";
import PullToRefresh from "../PullToRefresh/PullToRefresh";

// Scrolling content that keeps the focused field clear of the keyboard and the `footer`.
const Page = ({ footer, wide, gap = GUTTER, onRefresh, style, children, ...props }) => {
    const [footerHeight, setFooterHeight] = useState(0);
    const bottomSpace = useBottomSpace();
    const padding = { padding: GUTTER, paddingBottom: footer ? GUTTER : bottomSpace };
    return (
        <>
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + 2 * GUTTER}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
                {...props}
            >
                <Stack gap={gap} style={[wide ? wideColumn : narrowColumn, padding, style]}>
                    {children}
                </Stack>
            </KeyboardAwareScrollView>
            {footer && (
                <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
                    {footer}
                </Footer>
            )}
        </>
    );
};

export default Page;
