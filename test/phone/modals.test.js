import { expect, jest, test } from "@jest/globals";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Modal, View } from "react-native";
import ConfirmDialog from "../../app/src/components/molecules/ConfirmDialog/ConfirmDialog";
import { OnTopContext } from "../../app/src/components/molecules/ModalLayer/ModalLayer";
import Sheet from "../../app/src/components/molecules/Sheet/Sheet";
import "../../app/src/locales";
import ToastHost from "../../app/src/navigation/ToastHost";
import { showToast } from "../../app/src/stores/toast";

jest.useFakeTimers();

const { Navigator, Screen } = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

const DialogOverSheet = () => {
    const [layers, setLayers] = useState(2);
    return (
        <Sheet visible={layers > 0} title="Photo" onClose={() => setLayers(0)}>
            <ConfirmDialog
                visible={layers > 1}
                icon="trash"
                title="Delete it?"
                onClose={() => setLayers(1)}
            />
        </Sheet>
    );
};

const openBoth = async () => {
    render(
        <OnTopContext value={<ToastHost />}>
            <NavigationContainer ref={navigation}>
                <Navigator>
                    <Screen name="Photos" component={DialogOverSheet} />
                    <Screen name="SignIn" component={View} />
                </Navigator>
            </NavigationContainer>
        </OnTopContext>,
    );
    await act(async () => {});
};

const shown = () => ["Photo", "Delete it?"].filter((title) => screen.queryByText(title));

// Throws unless there is exactly one.
const nativeModal = () => screen.UNSAFE_getByType(Modal);

test("a dialog shares its sheet's native modal, and Back closes one at a time", async () => {
    await openBoth();
    expect(shown()).toEqual(["Delete it?"]);
    fireEvent(nativeModal(), "requestClose");
    expect(shown()).toEqual(["Photo"]);
    fireEvent(nativeModal(), "requestClose");
    expect(shown()).toEqual([]);
});

test("a modal makes way for a screen that opens over its own, and then returns", async () => {
    await openBoth();
    await act(async () => navigation.navigate("SignIn"));
    expect(nativeModal().props.visible).toBe(false);
    await act(async () => navigation.goBack());
    expect(shown()).toEqual(["Delete it?"]);
});

test("a toast shows over an open modal, and is spoken", async () => {
    await openBoth();
    await act(async () => showToast("Copied"));
    expect(within(nativeModal()).getByText("Copied")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Copied"]]);
});
