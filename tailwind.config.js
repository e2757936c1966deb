const { colours, fonts } = require("./src/utils/theme.js");

module.exports = {
  content: { relative: true, files: ["./App.js", "./src/{screens,components}/**/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: colours,
      fontFamily: { body: [fonts.body], strong: [fonts.strong], heavy: [fonts.heavy] },
      borderRadius: { control: "14px", card: "20px", panel: "24px" },
      minHeight: { touch: "44px" },
      minWidth: { touch: "44px" },
      maxWidth: { dialog: "380px", panel: "520px", page: "720px" },
    },
  },
};
