import { cleanupAsync } from "@testing-library/react-native/pure";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The library's own clean-up waits a turn first, in which a running job could update a screen outside act().
afterEach(cleanupAsync);
