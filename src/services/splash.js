import { hide, preventAutoHideAsync } from "expo-splash-screen";

// Left to itself it goes at the first render, before there are fonts or projects to show.
preventAutoHideAsync();

export const splash = { hide };
