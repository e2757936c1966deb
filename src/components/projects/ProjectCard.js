import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useFormat } from "../../state/hooks.js";
import { colours, shadows } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";
import Thumbnail from "./Thumbnail.js";

function DeleteSign() {
  return (
    <View className="ml-3 w-20 items-center justify-center rounded-card bg-red-deep">
      <Icon name="trash" size={26} colour={colours.white} />
    </View>
  );
}

export default function ProjectCard({ project, onOpen, onDelete }) {
  const { t, date } = useFormat();
  const swipeable = useRef(null);
  // The finger that ends a swipe is still on the card, and must not open it too.
  const isSwiped = useRef(false);
  const details = `${date(project.updatedAt)} · ${t("projects.captureCount", { count: project.captureCount })}`;

  function askToDelete() {
    swipeable.current.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={{ overflow: "visible" }}
      renderRightActions={() => <DeleteSign />}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={askToDelete}
    >
      <Touchable
        label={project.name}
        accessibilityHint={details}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={onDelete}
        onPress={() => !isSwiped.current && onOpen()}
        className="flex-row items-center gap-3 rounded-card bg-white p-3"
        style={shadows.card}
      >
        <Thumbnail path={project.thumbnailPath} icon="folder-outline" tone="blue" />
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={2} className="text-lg leading-6">
            {project.name}
          </AppText>
          <AppText variant="note">{details}</AppText>
        </View>
        <Icon name="chevron-forward" size={20} colour={colours.ink.faint} />
      </Touchable>
    </Swipeable>
  );
}
