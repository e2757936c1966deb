export const elementFinding = {
  noWall: "No wall was found. Stand in front of the door or window, and scan the wall all round it.",
  noOpening:
    "No door or window was found in this wall. Step to the left and to the right, so that the camera sees into both reveals.",
  noStair:
    "No stair was found. Scan at least two steps and the floor below them, aiming down at the treads as you climb.",
  noFloor: "The floor was not found, and the height is measured from it. Scan the floor round the piece too.",
  noPiece: "No piece of furniture was found where you tapped. Tap its top or front, and walk round it.",
  pieceTooLarge:
    "The piece, or something that it touches, reaches over %{reach} from where you tapped. Move it clear of its neighbours, and tap nearer its middle.",
};
