import fs from "node:fs";
import path from "node:path";
import { render, screen } from "@testing-library/react-native";
import { requireNativeModule } from "expo";
import { room } from "../../dev/scenes/room.js";
import { createSimulator } from "../../dev/sensor/createSimulator.js";
import { sensor } from "../../modules/depth-ar/index.js";
import { translation } from "../../src/geometry/transform.js";

jest.mock("expo", () => {
  const nativeModule = {};
  return { requireNativeModule: () => nativeModule, requireNativeView: (_, viewName) => viewName };
});

function sourceIn(folder, extension) {
  const root = path.join(__dirname, "../..", folder);
  const names = fs.readdirSync(root).filter((name) => name.endsWith(extension));
  return names.map((name) => fs.readFileSync(path.join(root, name), "utf8")).join("\n");
}

const namesIn = (source, pattern) => [...new Set([...source.matchAll(pattern)].map(([, name]) => name))].sort();
const eventsIn = (source) => namesIn(source, /"(on[A-Z]\w+)"/g);
const without = (names, unwanted) => names.filter((name) => !unwanted.includes(name)).sort();

const swiftSource = sourceIn("modules/depth-ar/ios", ".swift");
const swiftCalls = namesIn(swiftSource, /Function\("(\w+)"\)/g);
const swiftEvents = eventsIn(swiftSource.match(/\bEvents\(.*\)/)[0]);
const swiftViews = namesIn(swiftSource, /\bView\((\w+)\.self\)/g);

function swiftPropsOf(view) {
  const definition = swiftSource.split(/\bView\(/).find((part) => part.startsWith(`${view}.self`));
  return namesIn(definition, /Prop\("(\w+)"\)/g);
}

function swiftArgumentCountOf(call) {
  const [, parameters] = swiftSource.match(new RegExp(`Function\\("${call}"\\) { \\((.*?)\\)`));
  return without(namesIn(parameters, /(\w+):/g), ["promise"]).length;
}

test("the Swift sends exactly the events that it declares", () => {
  expect(namesIn(swiftSource, /emit\("(\w+)"/g)).toEqual(swiftEvents);
});

describe("the binding", () => {
  const nativeModule = requireNativeModule("DepthAr");

  test("has the Swift's calls and views", () => {
    expect(without(Object.keys(sensor), ["addListener"])).toEqual([...swiftViews, ...swiftCalls]);
  });

  test.each(swiftCalls)("passes %s on with as many arguments as the Swift takes", async (call) => {
    nativeModule[call] = jest.fn();

    await sensor[call]({}, {});

    expect(nativeModule[call].mock.lastCall).toHaveLength(swiftArgumentCountOf(call));
  });

  test.each(swiftViews)("passes the Swift's props on to %s", (view) => {
    const View = sensor[view];
    const props = Object.fromEntries(swiftPropsOf(view).map((name, index) => [name, index + 1]));

    render(<View {...props} />);

    expect(screen.toJSON()).toEqual({ type: view, props, children: null });
  });

  test("gives a frame its hit in place of the probe", () => {
    nativeModule.addListener = (_, listener) => listener({ timeS: 7, probe: { estimate: translation([1, 2, 3]) } });
    const listener = jest.fn();

    sensor.addListener("onFrame", listener);

    expect(listener).toHaveBeenCalledWith({ timeS: 7, hit: [1, 2, 3] });
  });
});

describe("the simulated sensor", () => {
  const simulatedSource = sourceIn("dev/sensor", ".js");

  test("has the Swift's calls", () => {
    const simulated = createSimulator({ scene: room(), seed: 1 }).sensor;

    expect(without(Object.keys(simulated), ["addListener"])).toEqual(swiftCalls);
  });

  test("sends the Swift's events", () => {
    expect(eventsIn(simulatedSource)).toEqual(swiftEvents);
  });

  test.each(swiftViews)("has the Swift's props on %s", (view) => {
    const [, parameters] = simulatedSource.match(new RegExp(`function ${view}\\({ (.*) }\\)`));

    expect(without(namesIn(parameters, /(?:^|, )(\w+)/g), ["style"])).toEqual(swiftPropsOf(view));
  });
});
