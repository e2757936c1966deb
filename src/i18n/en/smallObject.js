export const smallObject = {
  steps: {
    first: "Fit the object in the frame, from a little above, and take a photo",
    shoot: "Hold still and take the photo",
    walk: "Move on round the object. Views left: %{missing}",
    raise: "Hold the device higher, and aim down at the object",
    lower: "Hold the device lower, and aim from the side",
    aim: "Keep the object in the frame",
    done: "Both rings are full. Add close-ups if you like",
    full: "All photos are used",
  },
  cannotBuild: {
    title: "This device can’t build the model",
    text: "You can still take the photos here, and share them as a zip to build the model on a computer.",
  },
  photoCount: { one: "%{count} photo", other: "%{count} photos" },
  photosSaved: { one: "%{count} photo is saved", other: "%{count} photos are saved" },
  building: "Building the model takes a few minutes. Keep Tumstock open. The build waits while you use the camera.",
  buildElsewhere: "This device can’t build the model. Share the photos as a zip, and build it on a computer.",
  morePhotos: "More photos",
  sharePhotos: "Share photos",
  tooFewPhotos: "A model needs at least %{fewest} photos. Go on round the object until the rings are full.",
  buildFailed:
    "The model could not be built. Take more photos in even light, with the object standing still. Shiny, clear and plain surfaces are hard to build. The system says: %{detail}",
  unreadable: "The built model could not be read. Check that the device has free space, and try again.",
  earlierKept:
    "These photos gave no true scale, so the earlier model is kept. If the object has been moved, delete the photos taken since, and build again.",
  placeNotFound:
    "The place was not recognised, so no photos can be added. Try again where you took them, in similar light. If the object has been moved, start a new capture.",
  outerSizes: "Width × depth × height",
  sizes: "%{width} × %{depth} × %{height}",
  notToScale: "Not to scale",
  noScale: "The true size is unknown, so measuring is off.",
  scaleFaults: {
    fewPlaced: "Too few photos could be placed. Take more, closer together.",
    stoodStill: "The photos were taken from too few sides. Leave the object still, and walk round it.",
    disagree: "The photos don’t match the device’s path. Start anew, move slowly, and leave the object still.",
  },
  facts: {
    title: "Photos and scale",
    photos: "Photos",
    agreeing: "Photos that give the scale",
    misfit: "Misfit of their positions (RMS)",
  },
  scaleNote: "The scale comes from the device’s path round the object. Check one size with a rule.",
  tips: [
    {
      title: "Setting up",
      text: "Stand the object where you can walk round it, in soft, even light. Matt, patterned things work best. Glass, shiny metal and very thin parts do not.",
    },
    {
      title: "The two rings",
      text: "Go round once from the side and once from higher up, with the whole object in the frame. The shutter turns green where a photo is missing. The outer ring is the low one, and the blue dot is you.",
    },
    {
      title: "Don’t turn the object",
      text: "Its true size comes from your path round it. If it is turned or moved, the model can’t be measured.",
    },
    {
      title: "Taking one again",
      text: "Every photo is saved at once, up to 50. Tap one in the row to check or delete it.",
    },
  ],
  viewerTips: [
    {
      title: "Looking and measuring",
      text: "Drag to turn the model, and pinch to zoom. Choose a tool, and tap points on the model.",
    },
    {
      title: "How exact it is",
      text: "The scale comes from the device’s path round the object, so check one size with a rule. The underside is in no photo.",
    },
    {
      title: "A better model",
      text: "While the object stands where it stood, you can add photos of what is missing, and rebuild. Your measurements are kept.",
    },
  ],
};
