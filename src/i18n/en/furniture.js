export const furniture = {
  pickHint: "Tap the piece, or aim at it",
  thisPiece: "This piece",
  pickAgain: "Pick again",
  walkHint: "Walk round it, with some floor in view",
  allSidesSeen: "All sides have been seen",
  sidesSeen: "Sides seen",
  outerSizes: "Outer sizes",
  sideUnseen: "One side was not seen, so it may be larger.",
  tips: [
    {
      title: "Scanning furniture",
      text: "Tap its top or front, then walk slowly round it about 1 m (3 ft) away. Keep the top and the floor beside it in view. The ring fills as you go.",
    },
    {
      title: "Against a wall",
      text: "Walk as far round as you can, and finish. A size that ends at an unseen side is marked with ≈. Take away things that lie on the piece or touch it, or they count as part of it.",
    },
  ],
};
