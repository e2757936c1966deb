import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import PageView from "../../src/services/PageView.js";

// Only the library's native half is replaced, so that its own handling of the whitelist is part of the test.
const mockAnswerToLoad = jest.fn();
jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: (isAllowed) => mockAnswerToLoad(isAllowed),
}));

const nativeView = () => screen.UNSAFE_root.findByType("RNCWebView");
const send = (name, nativeEvent) => fireEvent(nativeView(), name, { nativeEvent });

beforeEach(() => jest.clearAllMocks());

test("the page itself is loaded", () => {
  render(<PageView html="<p>Plan</p>" />);

  send("shouldStartLoadWithRequest", { url: "about:blank" });

  expect(mockAnswerToLoad).toHaveBeenCalledWith(true);
});

test.each(["https://example.com/", "tel:123", "file:///plan.html", "data:text/html,plan"])(
  "a link to %s is neither followed nor handed to the system",
  (url) => {
    render(<PageView html="<p>Plan</p>" />);

    send("shouldStartLoadWithRequest", { url });

    expect(mockAnswerToLoad).toHaveBeenCalledWith(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test("the network is forbidden before anything of the page is read", () => {
  render(<PageView html="<p>Plan</p>" />);

  expect(nativeView().props.newSource.html).toMatch(/Content-Security-Policy.*default-src 'none'.*<p>Plan<\/p>$/);
});

test("a message from the page arrives as its text", () => {
  const onMessage = jest.fn();
  render(<PageView html="<p>Plan</p>" onMessage={onMessage} />);

  send("message", { data: "wall 2" });

  expect(onMessage).toHaveBeenCalledWith("wall 2");
});

test("a web view whose process the system ended is made anew", () => {
  render(<PageView html="<p>Plan</p>" />);
  const ended = nativeView();

  send("contentProcessDidTerminate", {});

  expect(nativeView() === ended).toBe(false);
});
