export const photos = {
  take: "Take photo",
  counter: "%{taken} of %{most}",
  frame: "Photo %{number}",
  delete: "Delete photo",
  keep: "Keep",
  full: "A model takes at most %{most} photos. To take another, tap one in the row and delete it.",
  notTaken: "The photo could not be taken. Check that the device has free space, and try again.",
  notFreeFloor: "A capture point must lie on scanned, free floor. Tap inside the blue line.",
  standOnFreeFloor: "Photos are taken from scanned, free floor. Step inside the blue line.",
  noFreeFloor: "The scan has no free floor to take photos from. Make a new scan that takes in the floor.",
  placeNotFound:
    "The scanned place was not recognised, so no photos can be added yet. Stand where you scanned, in similar light, and try again.",
  build: "Build model",
  suggested: { one: "%{count} more suggested", other: "%{count} more suggested" },
  steps: {
    planning: "Finding free floor and good views…",
    walk: "Go to the point, %{distance} away",
    left: "Turn left",
    right: "Turn right",
    up: "Tilt up",
    down: "Tilt down",
    shoot: "Hold still and take the photo",
    done: "That covers it. Add close-ups, or build the model",
    full: "All photos are used. Build the model",
  },
  tips: [
    {
      title: "Taking the photos",
      text: "Stand on a point with the device upright at chest height. Follow the arrow until the ring turns green, hold still, and take the photo. Turn the lights on, and move nothing that you have scanned.",
    },
    {
      title: "Your own capture points",
      text: "The blue line marks scanned, free floor, and photos are taken only from there. Tap the floor to add a point, and tap that point to remove it. You may also shoot in any direction you like.",
    },
    {
      title: "Taking one again",
      text: "Every photo is saved at once, up to 50. Tap one in the row to check or delete it. The view is then suggested again.",
    },
    {
      title: "What the model shows",
      text: "Walls, floors, ceilings and countertops are made flat, and corners straight. Furniture keeps its scanned shape, and what no photo sees is grey. Measurements always come from the original scan.",
    },
  ],
};
