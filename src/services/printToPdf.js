import { printToFileAsync } from "expo-print";
import { takeCachedFile } from "./takeCachedFile.js";

export async function printToPdf(html, { widthPt, heightPt, marginPt }) {
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, margins });
  return takeCachedFile(uri);
}
