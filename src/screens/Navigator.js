import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ModalHost from "../components/modals/ModalHost.js";
import { useApp } from "../state/hooks.js";
import { closeProject } from "../state/projects.js";
import { noteShownCaptures } from "../state/shownCaptures.js";
import { SCREENS } from "./flows/index.js";

const Stack = createNativeStackNavigator();

export default function Navigator() {
  const app = useApp();

  function onStateChange({ routes }) {
    const { orientation } = app.services;
    if (SCREENS[routes.at(-1).name].turns) orientation.allowTurning();
    else orientation.lockUpright();
    if (!routes.some((route) => route.name === "Project")) closeProject(app);
    noteShownCaptures(app, routes.map((route) => route.params?.captureId).filter(Boolean));
  }

  return (
    <NavigationContainer onStateChange={onStateChange}>
      <ModalHost>
        <Stack.Navigator initialRouteName="Projects" screenOptions={{ headerShown: false }}>
          {Object.entries(SCREENS).map(([name, { component, options, layout }]) => (
            <Stack.Screen key={name} name={name} component={component} options={options} layout={layout} />
          ))}
        </Stack.Navigator>
      </ModalHost>
    </NavigationContainer>
  );
}
