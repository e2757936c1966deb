export const TEMPLATE_LOOKS = {
  rect_offsets: { icon: "square-outline", tone: "blue" },
  point_from_line: { icon: "locate-outline", tone: "pink" },
  divide_line: { icon: "git-commit-outline", tone: "cyan" },
  outline: { icon: "area", tone: "violet" },
};
