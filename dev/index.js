import { Platform } from "react-native";

// One server feeds both: a browser gets the preview, and a development build the phone's own entry.
if (Platform.OS === "web") require("./preview.js");
else require("../index.js");
