import { clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names. Where two set the same thing, the later wins. */
export const mergeClasses = (...classNames) => twMerge(clsx(classNames));
