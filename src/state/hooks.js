import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);
export const FormatContext = createContext(null);

export const useApp = () => useContext(AppContext);
export const useServices = () => useApp().services;

/** Text and numbers in the user's language, and in the open project's units. */
export const useFormat = () => useContext(FormatContext);

export const useSettings = (select) => useStore(useApp().settings, select);
export const useProjects = (select) => useStore(useApp().projects, select);
export const useArStatus = (select) => useStore(useApp().ar.status, select);

/** A capture's record: `{ capture }` and its rows under each table's name. */
export const useRecord = (captureId) => useProjects((state) => state.records[captureId]);

/** `{ progress, cancel }` while the capture is being processed. */
export const useProcessing = (captureId) => useStore(useApp().jobs, (jobs) => jobs[captureId]);
