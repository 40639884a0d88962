import { registerRootComponent } from "expo";
import * as device from "./device";
import { createApp } from "./src/App";

registerRootComponent(createApp(device));
