import "@expo/metro-runtime";
import { createApp } from "@soraseki/app/src/App";
import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import "./coveredScreens.css";
import Desk from "./desk/Desk";
import * as standIns from "./standIns";

// As on a phone, tabs that are out of sight are also out of the keyboard's reach.
enableScreens();

// A wide window gets the desk, which shows this same page in a frame of a phone's width.
const isDesktop = window.top === window && window.innerWidth >= 900;

registerRootComponent(isDesktop ? Desk : createApp(standIns));
