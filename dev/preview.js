import "./panel/panel.css";
import { registerRootComponent } from "expo";
import App from "../App.js";
import Desk, { hasRoomForDesk } from "./panel/Desk.js";
import PanelHolder from "./panel/PanelHolder.js";
import { recallChoice, sceneOf } from "./panel/sceneChoice.js";
import { createCameraViews } from "./sensor/cameraViews.js";
import { createSimulator, TICK_S } from "./sensor/createSimulator.js";
import { createPainter } from "./sensor/painter.js";
import { openFiles } from "./standIns/files.js";
import { createServices } from "./standIns/services.js";

async function startApp() {
  const files = await openFiles();
  const choice = await recallChoice();
  const painter = createPainter();
  const simulator = createSimulator({ scene: sceneOf(choice), files, jpegOfView: painter.jpegOfView });
  const services = createServices(simulator, files, createCameraViews(simulator, painter));

  window.simulator = simulator;
  setInterval(simulator.tick, 1000 * TICK_S);
  registerRootComponent(function Preview() {
    return (
      <>
        <App services={services} />
        <PanelHolder simulator={simulator} />
      </>
    );
  });
}

if (hasRoomForDesk()) registerRootComponent(Desk);
else startApp();
