export const terrain = {
  layoutHasNoArea: "This layout encloses no area to dig. Choose a rectangle or an outline.",
  sectionMissesDig: "This line misses the excavation. Draw it across the dig.",
};
