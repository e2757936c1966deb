import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

// The names that tailwind.config.js adds. Without them, `min-w-16` would not be known to replace `min-w-touch`.
const twMerge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ["control", "card", "panel"] },
    classGroups: {
      "min-w": [{ "min-w": ["touch"] }],
      "min-h": [{ "min-h": ["touch"] }],
      "max-w": [{ "max-w": ["dialog", "panel", "page"] }],
    },
  },
});

/** Joins class names. Where two set the same thing, the later wins. */
export const mergeClasses = (...classNames) => twMerge(clsx(classNames));
